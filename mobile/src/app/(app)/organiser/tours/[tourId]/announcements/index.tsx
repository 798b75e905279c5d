export { AnnouncementsScreen as default } from '@/features/organiser/announcements/AnnouncementsScreen';
