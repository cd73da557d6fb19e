import type { Order, Profile } from '../../types/api';
import { formatTime, HOUR_MS } from '../dates';
import { getCheckInTime, hasDocumentsToReturn } from '../orders/orderStatus';
import { getSigningName } from '../orders/signerNames';
import type { Reminder, ReminderKind } from './reminder';

const APPOINTMENT_LEAD_MS = HOUR_MS;
const DEADLINE_LEAD_MS = 2 * HOUR_MS;

const PROFILE_TOGGLES = {
  appointment: 'appointmentRemindersEnabled',
  deadline: 'deadlineAlertsEnabled',
  checkin: 'checkInPromptsEnabled',
} satisfies Record<ReminderKind, keyof Profile>;

/** Returns the enabled reminders of orders, earliest first, including those whose time has passed. */
export function listReminders(orders: Iterable<Order>, profile: Profile): Reminder[] {
  return Array.from(orders)
    .filter(order => order.status === 'scheduled' || hasDocumentsToReturn(order))
    .flatMap(listOrderReminders)
    .filter(reminder => profile[PROFILE_TOGGLES[reminder.kind]])
    .sort((a, b) => a.fireAt - b.fireAt);
}

function listOrderReminders(order: Order): Reminder[] {
  const { id: orderId, startsAt, dueBackAt } = order;
  const signingName = getSigningName(order.signerNames);
  const checkInTime = getCheckInTime(order);
  const reminders: Omit<Reminder, 'id' | 'orderId'>[] = [];
  if (startsAt !== null && checkInTime !== null) {
    reminders.push(
      {
        kind: 'appointment',
        fireAt: Date.parse(startsAt) - APPOINTMENT_LEAD_MS,
        title: `${signingName} signing at ${formatTime(startsAt)}`,
        body: order.address || 'No address yet',
      },
      {
        kind: 'checkin',
        fireAt: checkInTime,
        title: `How did ${signingName} go?`,
        body: 'Check in to update the order, your miles and your journal.',
      },
    );
  }
  if (dueBackAt !== null && hasDocumentsToReturn(order)) {
    reminders.push({
      kind: 'deadline',
      fireAt: Date.parse(dueBackAt) - DEADLINE_LEAD_MS,
      title: `Return ${signingName} documents`,
      body: `They’re due back at ${formatTime(dueBackAt)}.`,
    });
  }
  return reminders.map(reminder => ({ ...reminder, id: `${reminder.kind}:${orderId}`, orderId }));
}
