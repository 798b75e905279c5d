import { FilterChips } from '@/components';
import { joinDetails } from '@/lib/formatting';

interface StopChipsProps {
  stops: readonly { city: string }[];
  stopIndex: number;
  onChange: (stopIndex: number) => void;
}

/** Selects one of a tour's stops. A tour with a single stop shows nothing. */
export function StopChips({ stops, stopIndex, onChange }: StopChipsProps) {
  if (stops.length < 2) return null;
  const options = stops.map(({ city }, index) => ({
    value: index,
    label: joinDetails(String(index + 1), city),
  }));

  return <FilterChips label="Stop" options={options} value={stopIndex} onChange={onChange} />;
}
