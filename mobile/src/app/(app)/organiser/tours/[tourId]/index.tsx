export { TourHubScreen as default } from '@/features/organiser/tours/TourHubScreen';
