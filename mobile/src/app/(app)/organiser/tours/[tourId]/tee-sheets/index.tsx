export { TeeSheetsScreen as default } from '@/features/organiser/teeSheets/TeeSheetsScreen';
