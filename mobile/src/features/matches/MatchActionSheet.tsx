import { useState, type ReactNode } from 'react';

import { Banner, ConfirmSheet } from '@/components';
import { isRefusal, toRequestError } from '@/lib/api/errors';
import { useIsOnline } from '@/lib/store/useIsOnline';

import { useMatchAction, type MutationResult } from './useMatchAction';

interface MatchActionSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  successMessage: string;
  destructive?: boolean;
  confirmDisabled?: boolean;
  onConfirm: () => PromiseLike<MutationResult>;
  onClose: () => void;
  children?: ReactNode;
}

/** Confirms a mutation. It stays open after a failure that a retry can fix, and closes otherwise. */
export function MatchActionSheet({
  successMessage,
  confirmDisabled = false,
  onConfirm,
  children,
  ...sheetProps
}: MatchActionSheetProps) {
  const isOnline = useIsOnline();
  const runAction = useMatchAction();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function confirmAction(): Promise<void> {
    setErrorMessage(undefined);
    const { error } = await onConfirm();
    if (error && !isRefusal(error)) return setErrorMessage(toRequestError(error).message);
    sheetProps.onClose();
    // An empty flight is deleted, so a repeated cancellation by its last member finds no request.
    const isAlreadyCancelled =
      sheetProps.destructive && toRequestError(error).code === 'request_not_found';
    await runAction(isAlreadyCancelled ? {} : { error }, successMessage, {
      withHaptic: !sheetProps.destructive,
    });
  }

  return (
    <ConfirmSheet
      visible
      error={errorMessage}
      confirmDisabled={confirmDisabled || !isOnline}
      onConfirm={confirmAction}
      {...sheetProps}
    >
      {children}
      {!isOnline && (
        <Banner icon="cloud-offline-outline" message="You are offline. Reconnect to do this." />
      )}
    </ConfirmSheet>
  );
}
