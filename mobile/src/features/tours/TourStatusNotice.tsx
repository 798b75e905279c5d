import { Banner, ContactButtons, ListCard, ListRow } from '@/components';
import type { Tour } from '@/lib/api/generated';
import { formatPhone } from '@/lib/formatting';

export const CLOSED_TO_EDITS_MESSAGE = 'Ask the organiser to change your choices.';

export function OrganiserContactRow({ phone }: { phone: string }) {
  return (
    <ListRow
      title="Organiser"
      subtitle={formatPhone(phone)}
      action={<ContactButtons name="the organiser" phone={phone} />}
    />
  );
}

export function hasStatusNotice({ status }: Pick<Tour, 'status'>): boolean {
  return status === 'closed' || status === 'cancelled';
}

interface TourStatusNoticeProps {
  tour: Pick<Tour, 'status' | 'contactPhone'>;
  /** What a closed registration means on the current screen. */
  closedMessage?: string;
}

/** Says that the tour is closed or cancelled, with the organiser's number. Otherwise empty. */
export function TourStatusNotice({
  tour,
  closedMessage = 'Only the organiser can add a golfer now.',
}: TourStatusNoticeProps) {
  if (!hasStatusNotice(tour)) return null;

  return (
    <>
      {tour.status === 'closed' ? (
        <Banner icon="lock-closed-outline" title="Registration closed" message={closedMessage} />
      ) : (
        <Banner
          tone="danger"
          title="Tour cancelled"
          message="The organiser has called this tour off. Ask them about anything you have paid."
        />
      )}
      {!!tour.contactPhone && (
        <ListCard>
          <OrganiserContactRow phone={tour.contactPhone} />
        </ListCard>
      )}
    </>
  );
}
