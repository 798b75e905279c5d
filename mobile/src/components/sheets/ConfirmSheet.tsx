import { Button } from '../controls/Button';
import { Text } from '../primitives/Text';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Pick<
  SheetProps,
  'visible' | 'title' | 'onClose' | 'error' | 'children'
> {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  confirmDisabled?: boolean;
  /** The caller closes the sheet on success, and passes `error` on failure. */
  onConfirm: () => unknown;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  destructive = false,
  loading = false,
  confirmDisabled = false,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        loading={loading}
        disabled={confirmDisabled}
        onPress={onConfirm}
      />
      <Button
        compact
        label={cancelLabel}
        variant="text"
        disabled={loading}
        onPress={sheetProps.onClose}
      />
    </>
  );

  return (
    <Sheet footer={footer} {...sheetProps}>
      {!!message && <Text>{message}</Text>}
      {children}
    </Sheet>
  );
}
