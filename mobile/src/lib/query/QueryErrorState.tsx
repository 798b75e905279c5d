import { ErrorState } from '@/components';
import type { RequestError } from '@/lib/api/errors';
import { useIsOnline } from '@/lib/store/useIsOnline';

interface QueryErrorStateProps {
  error: RequestError;
  onRetry: () => Promise<unknown>;
}

export function QueryErrorState({ error, onRetry }: QueryErrorStateProps) {
  const isOnline = useIsOnline();

  if (isOnline) return <ErrorState message={error.message} onRetry={onRetry} />;
  return (
    <ErrorState
      title="You are offline"
      message="This has not been saved on your phone yet. It will load when you reconnect."
      icon="cloud-offline-outline"
      onRetry={onRetry}
    />
  );
}
