import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';

import { deferredInviteCleared, selectDeferredInviteCode } from './deferredInviteSlice';

/** Reopens the invite that sign-in or profile setup interrupted. */
export function useDeferredInvite(): void {
  const dispatch = useAppDispatch();
  const code = useAppSelector(selectDeferredInviteCode);

  useEffect(() => {
    if (code === null) return;
    dispatch(deferredInviteCleared());
    router.push({ pathname: '/join/[code]', params: { code } });
  }, [code, dispatch]);
}
