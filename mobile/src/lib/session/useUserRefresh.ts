import { useEffect } from 'react';

import { api } from '@/lib/api/generated';
import { useAppDispatch } from '@/lib/store/hooks';

/** Updates the stored user at each start, which picks up a role granted since the last one. */
export function useUserRefresh(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    dispatch(api.util.prefetch('getMe', undefined, { force: true }));
  }, [dispatch]);
}
