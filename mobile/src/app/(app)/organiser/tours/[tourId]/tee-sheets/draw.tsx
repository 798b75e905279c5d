export { DrawPreviewScreen as default } from '@/features/organiser/teeSheets/DrawPreviewScreen';
