import { FilterChips } from '@/components';
import { joinDetails } from '@/lib/formatting';

interface StopChipsProps {
  /** One name for each stop, in the tour's order. */
  stopNames: readonly string[];
  stopIndex: number;
  onChange: (stopIndex: number) => void;
}

/** Selects one of a tour's stops. A tour with a single stop shows nothing. */
export function StopChips({ stopNames, stopIndex, onChange }: StopChipsProps) {
  if (stopNames.length < 2) return null;
  const options = stopNames.map((name, index) => ({
    value: index,
    label: joinDetails(String(index + 1), name),
  }));

  return <FilterChips label="Stop" options={options} value={stopIndex} onChange={onChange} />;
}
