export { EditTourScreen as default } from '@/features/organiser/editor/EditTourScreen';
