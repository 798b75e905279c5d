export { RegistrationDetailScreen as default } from '@/features/organiser/registrations/RegistrationDetailScreen';
