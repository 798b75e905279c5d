import { Banner, IconText } from '@/components';
import type { TourHeading } from '@/lib/api/generated';
import { useIsOnline } from '@/lib/store/useIsOnline';

/** Says why actions are missing or disabled. Renders nothing while all of them are available. */
export function ReadOnlyNotice({ tour }: { tour: TourHeading }) {
  const isOnline = useIsOnline();

  if (tour.status === 'closed') {
    return (
      <Banner
        tone="neutral"
        icon="lock-closed-outline"
        title="Registration closed"
        message="Nothing new can be arranged. You can still decline a request or cancel what you have."
      />
    );
  }
  if (isOnline) return null;
  return <IconText icon="lock-closed-outline" text="Reconnect to send, answer or cancel." />;
}
