import { Redirect, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import {
  Banner,
  Button,
  DiamondDivider,
  FieldError,
  IconDisc,
  navigateBack,
  Screen,
  Text,
  TextSpan,
  useAnnouncement,
} from '@/components';
import { isRefusal } from '@/lib/api/errors';
import { formatCountdown, formatPhone } from '@/lib/formatting';
import { parseMobileNumber } from '@/lib/forms/phoneSchema';

import { CodeInput } from './CodeInput';
import { ResendCode } from './ResendCode';
import { CODE_LENGTH } from './signInCode';
import { useCodeEntry } from './useCodeEntry';

const LOCKOUT_TITLE = 'Too many wrong codes';

function CodeHeading({ phone }: { phone: string }) {
  return (
    <View className="items-center gap-2 pb-3">
      <IconDisc large icon="chatbubble-ellipses-outline" />
      <Text role="heading" variant="title" className="text-center">
        Enter your code
      </Text>
      <Text color="textMuted" className="text-center">
        We sent a text to{'\n'}
        <TextSpan bold color="text">
          {formatPhone(phone)}
        </TextSpan>
      </Text>
    </View>
  );
}

/** Not a danger banner, because a screen reader would announce that one every second. */
function LockoutBanner({ remainingSeconds }: { remainingSeconds: number }) {
  useAnnouncement(LOCKOUT_TITLE);
  const message = `You can try again in ${formatCountdown(remainingSeconds)}.`;
  return (
    <Banner tone="accent" icon="lock-closed-outline" title={LOCKOUT_TITLE} message={message} />
  );
}

function CodeForm({ phone, resendAfterSeconds }: { phone: string; resendAfterSeconds: number }) {
  const { code, error, isVerifying, lockoutSeconds, changeCode, retry } = useCodeEntry(phone);
  const isLockedOut = lockoutSeconds > 0;
  const isCodeRefused = isRefusal(error);
  const canRetry = error !== null && !isCodeRefused;

  return (
    <Screen>
      <CodeHeading phone={phone} />
      <CodeInput
        code={code}
        hasError={isCodeRefused}
        disabled={isLockedOut}
        onChange={changeCode}
      />
      {isCodeRefused && <FieldError message={error?.message} />}
      {canRetry && <Banner tone="danger" message={error.message} />}
      {isLockedOut && <LockoutBanner remainingSeconds={lockoutSeconds} />}
      <Button
        label={canRetry ? 'Retry' : 'Verify'}
        loading={isVerifying}
        disabled={code.length < CODE_LENGTH}
        onPress={retry}
      />
      <ResendCode phone={phone} initialWaitSeconds={resendAfterSeconds} />
      <DiamondDivider />
      <Button compact variant="text" label="Change number" onPress={navigateBack} />
    </Screen>
  );
}

export function SignInCodeScreen() {
  const params = useLocalSearchParams<{ phone?: string; resendAfterSeconds?: string }>();
  const phone = parseMobileNumber(params.phone ?? '');
  if (!phone) return <Redirect href="/sign-in" />;

  return <CodeForm phone={phone} resendAfterSeconds={Number(params.resendAfterSeconds) || 0} />;
}
