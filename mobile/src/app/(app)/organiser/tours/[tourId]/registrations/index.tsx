export { RegistrationsScreen as default } from '@/features/organiser/registrations/RegistrationsScreen';
