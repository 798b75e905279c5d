export { TourSummaryScreen as default } from '@/features/tours/summary/TourSummaryScreen';
