import type { Golfer } from '@/lib/api/generated';
import { formatList } from '@/lib/formatting';

/** Lists the names of `golfers` other than `userId`. Empty when there are none. */
export function formatCompanions(golfers: Golfer[], userId: string): string {
  return formatList(golfers.filter(({ id }) => id !== userId).map(({ name }) => name));
}
