import type { CalendarDate } from '../../types/records';
import { formatDateTimePhrase, formatShortDate } from '../dates';
import { getLineAmountCents } from '../invoices/invoiceSummary';
import { formatShortMoney } from '../money';
import { sumBy } from '../numbers';
import { formatCount } from '../text';
import type { CheckInPlan } from './checkInPlan';

const STATUS_PHRASES = {
  completed: 'Mark the order completed',
  rescheduled: 'Mark the order rescheduled with no time yet',
  no_show: 'Mark the order a no-show',
  cancelled: 'Mark the order cancelled',
};

/** Says in one sentence what saving plan will do. */
export function describeCheckInPlan(plan: CheckInPlan, today: CalendarDate): string {
  const { previousOrder, orderValues, trips, undrivenReturnTrip, drafts, fees, invoice } = plan;
  const phrases = [
    describeStatusChange(plan, today),
    previousOrder.dueBackAt !== null && orderValues.dueBackAt === null && 'clear the old due-back deadline',
    trips.length > 0 &&
      `log ${formatCount(
        sumBy(trips, trip => trip.values.miles),
        'mile',
      )}`,
    undrivenReturnTrip && 'remove the drive home from your last signing',
    drafts.length > 0 && `draft ${formatCount(drafts.length, 'journal entry', 'journal entries')}`,
    ...fees.map(({ values }) => `add a ${values.kind} fee of ${formatShortMoney(values.amountCents)}`),
    invoice &&
      `count ${formatShortMoney(sumBy(invoice.values.lines, getLineAmountCents))} as billed through their portal`,
    orderValues.documentsStatus === 'with_me' && 'keep the documents on Today until you return them',
  ].filter(Boolean);
  const lastPhrase = phrases.pop();
  return phrases.length > 0 ? `${phrases.join(', ')} and ${lastPhrase}.` : `${lastPhrase}.`;
}

function describeStatusChange({ outcome, orderValues }: CheckInPlan, today: CalendarDate): string {
  if (outcome === 'rescheduled' && orderValues.startsAt) {
    return `Move the signing to ${formatDateTimePhrase(orderValues.startsAt, today)}`;
  }
  if (outcome === 'rescheduled' && orderValues.appointmentDate) {
    return `Move the signing to ${formatShortDate(orderValues.appointmentDate, today)} with no time yet`;
  }
  return STATUS_PHRASES[outcome];
}
