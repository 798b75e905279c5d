import { useState } from 'react';

import { Button, FooterNote } from '@/components';
import { useIsOnline } from '@/lib/store/useIsOnline';

import { getSettlingKind } from './paymentForm';
import { RecordPaymentSheet, type AccountProps } from './RecordPaymentSheet';

export function RecordPaymentButton(props: AccountProps) {
  const { account } = props;
  const isOnline = useIsOnline();
  const [isRecording, setIsRecording] = useState(false);
  const isPaidInFull = account.balanceAmount === 0 && account.paidAmount > 0;

  return (
    <>
      <Button
        label={isPaidInFull ? 'Record a payment or refund' : `Record a ${getSettlingKind(account)}`}
        variant={account.balanceAmount === 0 ? 'outline' : 'primary'}
        disabled={!isOnline}
        onPress={() => setIsRecording(true)}
      />
      {!isOnline && <FooterNote text="Reconnect to make changes." />}
      {isRecording && <RecordPaymentSheet {...props} onClose={() => setIsRecording(false)} />}
    </>
  );
}
