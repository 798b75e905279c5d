import { View } from 'react-native';

import { Banner, Button, Text, useToast } from '@/components';
import { toRequestError } from '@/lib/api/errors';
import { useRequestCodeMutation } from '@/lib/api/generated';
import { formatCountdown } from '@/lib/formatting';

import { useCountdown } from './useCountdown';

interface ResendCodeProps {
  phone: string;
  initialWaitSeconds: number;
}

export function ResendCode({ phone, initialWaitSeconds }: ResendCodeProps) {
  const showToast = useToast();
  const [requestCode, { error }] = useRequestCodeMutation();
  const [waitSeconds, startWait] = useCountdown(initialWaitSeconds);

  async function resendCode(): Promise<void> {
    const { data: sentCode } = await requestCode({ body: { phone } });
    if (!sentCode) return;
    startWait(sentCode.resendAfterSeconds);
    showToast('A new code is on its way');
  }

  if (waitSeconds > 0) {
    return (
      <View className="min-h-touch justify-center">
        <Text variant="secondary" className="text-center">
          No text yet? Resend in {formatCountdown(waitSeconds)}
        </Text>
      </View>
    );
  }
  return (
    <>
      {error && <Banner tone="danger" message={toRequestError(error).message} />}
      <Button compact variant="text" icon="refresh" label="Resend code" onPress={resendCode} />
    </>
  );
}
