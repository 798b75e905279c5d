export { TourPreviewScreen as default } from '@/features/organiser/tours/TourPreviewScreen';
