import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import {
  Button,
  ConfirmSheet,
  FooterNote,
  FormOptionTiles,
  FormTextField,
  playSuccessHaptic,
  SegmentedTabs,
  Sheet,
  useToast,
} from '@/components';
import {
  useRecordPaymentMutation,
  type GolferAccount,
  type PaymentKind,
} from '@/lib/api/generated';
import { formatMoney, PAYMENT_METHOD_LABELS, toOptions } from '@/lib/formatting';
import { setFormErrors } from '@/lib/forms/setFormErrors';
import { useIsOnline } from '@/lib/store/useIsOnline';

import { DateTimeField } from '../DateTimeField';
import { describeAccount, PAYMENT_KIND_LABELS } from './descriptions';
import {
  getPaymentFormDefaults,
  getSettlingAmountText,
  paymentFormSchema,
  type PaymentEntry,
  type PaymentFormValues,
} from './paymentForm';

export interface AccountProps {
  tourId: string;
  userId: string;
  account: GolferAccount;
}

export function RecordPaymentSheet({
  tourId,
  userId,
  account,
  onClose,
}: AccountProps & { onClose: () => void }) {
  const isOnline = useIsOnline();
  const showToast = useToast();
  const [recordPayment] = useRecordPaymentMutation();
  // Every attempt sends the same id, so a retry after a lost response records one entry.
  const [paymentId] = useState(randomUUID);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const form = useForm<PaymentFormValues, unknown, PaymentEntry>({
    resolver: zodResolver(paymentFormSchema),
    defaultValues: getPaymentFormDefaults(account),
  });
  const { control } = form;
  const { errors, isDirty, isSubmitting } = form.formState;
  const kind = useWatch({ control, name: 'kind' });

  const submitForm = form.handleSubmit(async (entry) => {
    const result = await recordPayment({ tourId, body: { id: paymentId, userId, ...entry } });
    if (result.error) return setFormErrors(form, result.error);
    onClose();
    playSuccessHaptic();
    showToast(`${PAYMENT_KIND_LABELS[kind]} of ${formatMoney(entry.amount)} recorded`, 'success');
  });

  function changeKind(newKind: PaymentKind): void {
    const isAmountPrefilled = form.getValues('amount') === getSettlingAmountText(account, kind);
    if (isAmountPrefilled) form.setValue('amount', getSettlingAmountText(account, newKind));
    form.setValue('kind', newKind);
  }

  return (
    <Sheet
      visible
      title={`${kind === 'refund' ? 'Refund to' : 'Payment from'} ${account.name}`}
      error={errors.root?.message}
      footer={
        <>
          <Button
            label={`Save ${kind}`}
            loading={isSubmitting}
            disabled={!isOnline}
            onPress={() => submitForm()}
          />
          {!isOnline && <FooterNote text="You can save this once you are back online." />}
        </>
      }
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
    >
      {account.paidAmount > 0 && (
        <SegmentedTabs
          options={toOptions(PAYMENT_KIND_LABELS)}
          value={kind}
          onChange={changeKind}
        />
      )}
      <FormTextField
        control={control}
        name="amount"
        label="Amount"
        prefix="PKR"
        hint={describeAccount(account)}
        inputMode="numeric"
        selectTextOnFocus
      />
      <FormOptionTiles
        control={control}
        name="method"
        label="Method"
        options={toOptions(PAYMENT_METHOD_LABELS)}
      />
      <Controller
        control={control}
        name="date"
        render={({ field, fieldState }) => (
          <DateTimeField
            mode="date"
            label={kind === 'refund' ? 'Paid back on' : 'Received on'}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="reference"
        label="Reference (optional)"
        placeholder="Transaction or receipt number"
        autoCorrect={false}
      />
      <ConfirmSheet
        destructive
        visible={isConfirmingDiscard}
        title="Discard this entry?"
        message="What you typed here will be lost."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </Sheet>
  );
}
