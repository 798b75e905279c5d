export { WizardScreen as default } from '@/features/registration/WizardScreen';
