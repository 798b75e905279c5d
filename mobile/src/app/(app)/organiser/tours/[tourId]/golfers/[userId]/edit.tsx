export { GolferWizardScreen as default } from '@/features/organiser/golfers/GolferWizardScreen';
