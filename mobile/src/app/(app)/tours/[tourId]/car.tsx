export { CarFormScreen as default } from '@/features/matches/carpool/CarFormScreen';
