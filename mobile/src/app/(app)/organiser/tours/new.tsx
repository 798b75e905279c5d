export { NewTourScreen as default } from '@/features/organiser/editor/NewTourScreen';
