import { useWatch } from 'react-hook-form';

import { Banner } from '@/components';
import { formatCount } from '@/lib/formatting';

import { useTourForm } from './fields';
import { shiftStopDates } from './prefill';

/** Offers to move all the stops at once when the tour's days no longer contain them. */
export function StopDatesNotice() {
  const { control, setValue } = useTourForm();
  const [stops, startDate, endDate] = useWatch({
    control,
    name: ['stops', 'startDate', 'endDate'],
  });
  const stopDates = stops.map((stop) => stop.date);
  const outsideCount = stopDates.filter((date) => date < startDate || date > endDate).length;
  const hasAllDates = [startDate, endDate, ...stopDates].every(Boolean);
  if (!hasAllDates || outsideCount === 0) return null;

  function moveStops(): void {
    shiftStopDates(stopDates, { startDate, endDate }).forEach((date, index) =>
      setValue(`stops.${index}.date`, date, { shouldDirty: true, shouldValidate: true }),
    );
  }

  return (
    <Banner
      tone="accent"
      icon="calendar-outline"
      message={`${formatCount(outsideCount, 'stop is', 'stops are')} outside these days.`}
      action={{ label: 'Move the stops', onPress: moveStops }}
    />
  );
}
