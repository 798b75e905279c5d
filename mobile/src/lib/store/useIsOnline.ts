import { selectIsOnline } from './freshnessSlice';
import { useAppSelector } from './hooks';

/** Returns whether the phone has a network connection. Requests can still fail when it has. */
export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
