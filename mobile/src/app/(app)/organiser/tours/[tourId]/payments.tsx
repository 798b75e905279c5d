export { LedgerScreen as default } from '@/features/organiser/payments/LedgerScreen';
