import { MeterBar } from '@/components';
import type { ItemCount } from '@/lib/api/generated';

export function CountMeters({ counts, max }: { counts: ItemCount[]; max: number }) {
  return counts.map(({ name, count }, index) => (
    <MeterBar key={index} label={name} value={count} max={max} />
  ));
}
