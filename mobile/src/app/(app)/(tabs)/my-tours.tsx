export { MyToursScreen as default } from '@/features/tours/MyToursScreen';
