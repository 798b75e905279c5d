import type { GolferAccount, Payment, PaymentKind } from '@/lib/api/generated';
import { formatMoney, joinDetails } from '@/lib/formatting';

export const PAYMENT_KIND_LABELS: Record<PaymentKind, string> = {
  payment: 'Payment',
  refund: 'Refund',
};

/** `PKR 20,000 paid · PKR 17,000 due` */
export function describeAccount({ paidAmount, balanceAmount }: GolferAccount): string {
  return joinDetails(
    paidAmount === 0 ? 'Nothing paid' : `${formatMoney(paidAmount)} paid`,
    balanceAmount > 0 && `${formatMoney(balanceAmount)} due`,
    balanceAmount < 0 && `${formatMoney(-balanceAmount)} to refund`,
  );
}

/** `PKR 20,000 paid` */
export function describeEntry({ kind, amount }: Payment): string {
  return `${formatMoney(amount)} ${kind === 'refund' ? 'refunded' : 'paid'}`;
}
