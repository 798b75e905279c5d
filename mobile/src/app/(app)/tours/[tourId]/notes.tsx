export { ImportantNotesScreen as default } from '@/features/tours/notes/ImportantNotesScreen';
