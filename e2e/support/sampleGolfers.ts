import type { User } from '../../mobile/src/lib/api/generated';
import { readResult, sendRequest } from './http';

/** Registers `golferCount` made-up golfers with varied choices. */
export async function registerSampleGolfers(
  tour: { id: string },
  golferCount: number,
): Promise<User[]> {
  return readResult(await sendRequest('POST', `/dev/tours/${tour.id}/golfers`, { golferCount }));
}
