import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { isRefusal, toRequestError, type RequestError } from '@/lib/api/errors';
import { useVerifyCodeMutation } from '@/lib/api/generated';
import { sessionStarted } from '@/lib/session/actions';
import { useAppDispatch } from '@/lib/store/hooks';

import { CODE_LENGTH } from './signInCode';
import { useCountdown } from './useCountdown';

/** Holds the code typed for `phone`, and verifies it as soon as it is complete. */
export function useCodeEntry(phone: string) {
  const dispatch = useAppDispatch();
  const [verifyCode, { isLoading: isVerifying }] = useVerifyCodeMutation();
  // With the same id, the server accepts a code again when its first response was lost.
  const [requestId] = useState(randomUUID);
  const [code, setCode] = useState('');
  const [error, setError] = useState<RequestError | null>(null);
  const [lockoutSeconds, startLockout] = useCountdown();

  async function submitCode(completeCode: string): Promise<void> {
    setError(null);
    const result = await verifyCode({ body: { phone, code: completeCode, requestId } });
    if (!result.error) {
      dispatch(sessionStarted(result.data));
      return;
    }

    const requestError = toRequestError(result.error);
    const isLockedOut = requestError.code === 'locked_out';
    if (isLockedOut) startLockout(requestError.retryAfterSeconds ?? 0);
    else setError(requestError);
    // After a timeout or a server error, the code stays for the retry.
    if (isLockedOut || isRefusal(requestError)) setCode('');
  }

  function changeCode(nextCode: string): void {
    if (isVerifying || nextCode === code) return;
    setCode(nextCode);
    setError(null);
    if (nextCode.length === CODE_LENGTH) void submitCode(nextCode);
  }

  return { code, error, isVerifying, lockoutSeconds, changeCode, retry: () => submitCode(code) };
}
