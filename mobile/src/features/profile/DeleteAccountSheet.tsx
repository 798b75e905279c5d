import { ConfirmSheet, IconText } from '@/components';
import { toRequestError } from '@/lib/api/errors';
import { useDeleteMeMutation } from '@/lib/api/generated';
import { signedOut } from '@/lib/session/actions';
import { useAppDispatch } from '@/lib/store/hooks';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const dispatch = useAppDispatch();
  const [deleteMe, { error, isLoading }] = useDeleteMeMutation();

  async function deleteAccount(): Promise<void> {
    const result = await deleteMe();
    if (!result.error) dispatch(signedOut());
  }

  return (
    <ConfirmSheet
      visible
      destructive
      title="Delete your account?"
      message="This cannot be undone."
      confirmLabel="Delete my account"
      cancelLabel="Keep my account"
      loading={isLoading}
      error={error && toRequestError(error).message}
      onConfirm={deleteAccount}
      onClose={onClose}
    >
      <IconText
        icon="flag-outline"
        color="text"
        text="Your registrations for tours that have not finished are cancelled. Your group, car, flight and room companions are told."
      />
      <IconText
        icon="trash-outline"
        color="text"
        text="Your profile and contact details are erased."
      />
      <IconText
        icon="receipt-outline"
        color="text"
        text="If a payment or refund is outstanding, its record keeps your name and number until the balance is settled."
      />
    </ConfirmSheet>
  );
}
