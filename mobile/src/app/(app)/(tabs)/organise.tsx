export { OrganiseScreen as default } from '@/features/organiser/tours/OrganiseScreen';
