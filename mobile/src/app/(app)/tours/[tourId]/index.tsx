export { TourDetailsScreen as default } from '@/features/tours/details/TourDetailsScreen';
