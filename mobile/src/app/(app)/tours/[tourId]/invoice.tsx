export { InvoiceScreen as default } from '@/features/invoice/InvoiceScreen';
