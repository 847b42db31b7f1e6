import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { getEntitlement } from '../billing/get-entitlement.ts';

export async function requireFreeSeat(
  { database, clock }: ServerDependencies,
  coachId: string,
): Promise<void> {
  const { seats } = await getEntitlement(database, coachId, clock.getCurrentTime());
  if (seats === null || seats.usedSeatCount >= seats.seatCount) {
    throw new ApiError('no_seat_available', 'The coach has no free seat');
  }
}
