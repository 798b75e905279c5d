export { AddGolferScreen as default } from '@/features/organiser/golfers/AddGolferScreen';
