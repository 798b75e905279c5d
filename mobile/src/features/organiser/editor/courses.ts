export interface Course {
  name: string;
  /** Undefined for a course that the organiser typed. */
  city?: string;
}

export const WELL_KNOWN_COURSES: Course[] = [
  { name: 'Islamabad Golf Club', city: 'Islamabad' },
  { name: 'Margalla Greens Golf Club', city: 'Islamabad' },
  { name: 'Rawalpindi Golf Club', city: 'Rawalpindi' },
  { name: 'Bahria Garden City Golf Club', city: 'Rawalpindi' },
  { name: 'Chinar Golf Club', city: 'Bhurban' },
  { name: 'Piffer Golf Club', city: 'Abbottabad' },
  { name: 'Lahore Gymkhana Golf Club', city: 'Lahore' },
  { name: 'Royal Palm Golf & Country Club', city: 'Lahore' },
  { name: 'Defence Raya Golf & Country Club', city: 'Lahore' },
  { name: 'Lahore Garrison Golf & Country Club', city: 'Lahore' },
  { name: 'PAF Skyview Golf & Country Club', city: 'Lahore' },
  { name: 'Karachi Golf Club', city: 'Karachi' },
  { name: 'DHA Country & Golf Club', city: 'Karachi' },
  { name: 'Arabian Sea Country Club', city: 'Karachi' },
  { name: 'Airmen Golf Club', city: 'Karachi' },
  { name: 'Peshawar Golf Club', city: 'Peshawar' },
  { name: 'Kabal Golf Course', city: 'Swat' },
  { name: 'Rumanza Golf & Country Club', city: 'Multan' },
  { name: 'Multan Golf Club', city: 'Multan' },
  { name: 'Gujranwala Golf & Country Club', city: 'Gujranwala' },
  { name: 'Sialkot Golf Club', city: 'Sialkot' },
  { name: 'Mangla Golf Club', city: 'Mangla' },
  { name: 'Bahawalpur Golf Club', city: 'Bahawalpur' },
  { name: 'Quetta Golf Club', city: 'Quetta' },
];
