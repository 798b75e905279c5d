export { SupplierListsScreen as default } from '@/features/organiser/suppliers/SupplierListsScreen';
