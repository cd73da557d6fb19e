import type { Order, OrderEvent, Trip } from '../../types/api';
import type { CalendarDate } from '../../types/records';
import { combineDateAndTime, toTimeOfDay } from '../dates';
import { isOpenOrder } from '../orders/orderStatus';
import type { OrderSummary } from '../orders/orderSummary';
import type { AppointmentKey } from './checkInIds';
import type { Itinerary } from './tripLegs';

/** What the records already say about an appointment that is being checked in. */
export interface CheckInContext {
  summary: OrderSummary;
  appointmentNumber: number;
  visitTime: number;
  visitDate: CalendarDate;
  itinerary: Itinerary;
  /** Every trip from or to the signing's address, for any order. */
  tripsAtAddress: readonly Trip[];
  /** The miles that the agent logged by hand for this appointment. */
  loggedMiles: number;
  usualActCount: number | null;
  /** The signer of each entry and draft that the order already has. */
  journalSignerNames: string[];
}

/** Returns when the agent was at the signing, which is never after now. */
export function getVisitTime({ startsAt, appointmentDate }: Order, now: number): number {
  const plannedInstant =
    startsAt ?? (appointmentDate && combineDateAndTime(appointmentDate, toTimeOfDay(now)));
  return plannedInstant ? Math.min(Date.parse(plannedInstant), now) : now;
}

/** Skips a number that was used, because an edit from another device can reopen an order without incrementing it. */
export function getUnusedAppointmentNumber(order: Order, checkInEvents: readonly OrderEvent[]): number {
  return Math.max(order.appointmentNumber, ...checkInEvents.map(event => event.appointmentNumber + 1));
}

/** Returns false once appointment has been checked in or closed, on this device or another. */
export function isAppointmentOpen(appointment: AppointmentKey, order: Order): boolean {
  return isOpenOrder(order) && order.appointmentNumber === appointment.appointmentNumber;
}
