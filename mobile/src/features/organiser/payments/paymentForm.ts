import { z } from 'zod';

import type { GolferAccount, PaymentKind } from '@/lib/api/generated';
import { amountSchema, formatIsoDate, formatNumber } from '@/lib/formatting';

export const paymentFormSchema = z.object({
  kind: z.enum(['payment', 'refund']),
  amount: amountSchema.refine((amount) => amount > 0, 'Enter an amount above zero'),
  date: z
    .string()
    .refine((date) => date <= formatIsoDate(new Date()), 'Choose today or an earlier day'),
  method: z.enum(['bank', 'cash', 'jazzCash', 'easypaisa'], 'Choose a method'),
  reference: z.string().trim(),
});

export type PaymentFormValues = z.input<typeof paymentFormSchema>;
export type PaymentEntry = z.output<typeof paymentFormSchema>;

/** Returns the kind of entry that brings the balance of `account` towards zero. */
export function getSettlingKind({ balanceAmount }: GolferAccount): PaymentKind {
  return balanceAmount < 0 ? 'refund' : 'payment';
}

/** Returns the amount text that settles `account`, or empty text if an entry of `kind` cannot. */
export function getSettlingAmountText(account: GolferAccount, kind: PaymentKind): string {
  const canSettle = account.balanceAmount !== 0 && kind === getSettlingKind(account);
  return canSettle ? formatNumber(Math.abs(account.balanceAmount)) : '';
}

/** The method has no default, because a wrong one can be corrected only by voiding the entry. */
export function getPaymentFormDefaults(account: GolferAccount): Partial<PaymentFormValues> {
  const kind = getSettlingKind(account);
  return {
    kind,
    amount: getSettlingAmountText(account, kind),
    date: formatIsoDate(new Date()),
    reference: '',
  };
}
