import { useState, type ReactNode } from 'react';

import { Button, ConfirmSheet, FooterNote, useToast } from '@/components';
import { toRequestError } from '@/lib/api/errors';
import { useCancelRegistrationMutation } from '@/lib/api/generated';
import { useIsOnline } from '@/lib/store/useIsOnline';

const WORDING = {
  draft: {
    label: 'Discard draft',
    title: 'Discard your draft?',
    confirmLabel: 'Yes, discard it',
    cancelLabel: 'Keep my draft',
    toast: 'Draft discarded',
  },
  submitted: {
    label: 'Cancel registration',
    title: 'Cancel your registration?',
    confirmLabel: 'Yes, cancel it',
    cancelLabel: 'Keep my registration',
    toast: 'Registration cancelled',
  },
};

interface CancelRegistrationButtonProps {
  tourId: string;
  isDraft: boolean;
  /** What cancelling will do, shown in the confirmation. */
  children: ReactNode;
}

export function CancelRegistrationButton({
  tourId,
  isDraft,
  children,
}: CancelRegistrationButtonProps) {
  const isOnline = useIsOnline();
  const showToast = useToast();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [cancelRegistration, { error, isLoading, reset }] = useCancelRegistrationMutation();
  const { label, toast, ...sheetWording } = WORDING[isDraft ? 'draft' : 'submitted'];

  function openSheet(): void {
    reset();
    setIsSheetVisible(true);
  }

  async function confirmCancellation(): Promise<void> {
    const result = await cancelRegistration({ tourId });
    if (result.error) return;
    setIsSheetVisible(false);
    showToast(toast);
  }

  return (
    <>
      <Button variant="dangerText" label={label} disabled={!isOnline} onPress={openSheet} />
      {!isOnline && <FooterNote text={`Connect to the internet to ${label.toLowerCase()}`} />}
      <ConfirmSheet
        destructive
        visible={isSheetVisible}
        loading={isLoading}
        error={error && toRequestError(error).message}
        onConfirm={confirmCancellation}
        onClose={() => setIsSheetVisible(false)}
        {...sheetWording}
      >
        {children}
      </ConfirmSheet>
    </>
  );
}
