import { IconText } from '@/components';
import type { Stop } from '@/lib/api/generated';

/** The lunch and hotel of `stop`, where it has them. */
export function StopFacts({ stop }: { stop: Stop }) {
  return (
    <>
      {stop.lunchIncluded && (
        <IconText
          icon="restaurant-outline"
          color="accent"
          text={stop.lunchNote ? `Lunch: ${stop.lunchNote}` : 'Lunch included'}
        />
      )}
      {!!stop.hotelName && <IconText icon="bed-outline" text={stop.hotelName} />}
    </>
  );
}
