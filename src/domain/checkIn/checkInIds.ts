import type { OrderFeeKind } from '../../types/api';
import { deriveId } from '../ids';

/** One appointment of an order. */
export interface AppointmentKey {
  id: string;
  appointmentNumber: number;
}

type CheckInRowName = 'event' | 'invoice' | `trip:${number}` | `draft:${number}` | `fee:${OrderFeeKind}`;

/** Returns the same id on every device, so that two check-ins of one appointment create each row once. */
export function getCheckInRowId({ id, appointmentNumber }: AppointmentKey, rowName: CheckInRowName): string {
  return deriveId(id, `checkIn:${appointmentNumber}:${rowName}`);
}
