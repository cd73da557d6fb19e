import type { Order } from '../../types/api';
import type { Instant } from '../../types/records';
import { MINUTE_MS } from '../dates';
import { getEndTime } from './orderStatus';

/** Returns a scheduled order whose appointment overlaps the given one. Back-to-back ones do not overlap. */
export function findOverlappingOrder(
  orders: readonly Order[],
  startsAt: Instant,
  durationMinutes: number,
): Order | undefined {
  const startTime = Date.parse(startsAt);
  const endTime = startTime + durationMinutes * MINUTE_MS;
  return orders.find(
    order =>
      order.status === 'scheduled' &&
      order.startsAt !== null &&
      Date.parse(order.startsAt) < endTime &&
      startTime < (getEndTime(order) ?? 0),
  );
}

/** Returns the form in which two spellings of one file number, such as "lo 48213" and "LO-48213", are equal. */
export function normalizeFileNumber(fileNumber: string): string {
  return fileNumber.replace(/[^0-9a-z]/gi, '').toUpperCase();
}

export function findLatestOrder(orders: readonly Order[]): Order | undefined {
  return orders.reduce<Order | undefined>(
    (latest, order) =>
      latest && Date.parse(latest.createdAt) > Date.parse(order.createdAt) ? latest : order,
    undefined,
  );
}
