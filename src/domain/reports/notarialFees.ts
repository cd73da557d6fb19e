import type { JournalEntry, JournalPayload, Order } from '../../types/api';
import type { CalendarDate } from '../../types/records';
import { compareByDate } from '../calendar/months';
import { getDayBounds, toCalendarDate } from '../dates';
import { sumAmountCents } from '../expenses/amounts';
import { sumBy } from '../numbers';
import { getServiceDate } from '../orders/orderStatus';
import { formatCount } from '../text';
import { type DateRange, isInRange } from './dateRange';
import type { JournalRecords, ReportRecords } from './reportRecords';

/** The acts of one order, or one act without an order. id is that of the order or the journal entry. */
interface NotarialFeeRow {
  id: string;
  date: CalendarDate;
  signerNames: string[];
  actCount: number;
  unreadableCount: number;
  /** The sum of the fees in the journal, before the cap. */
  journalCents: number;
  amountCents: number;
}

export interface NotarialFeeReport {
  totalCents: number;
  actCount: number;
  /** The entries whose fee is unknown because their payload is damaged or not pulled yet. */
  unreadableCount: number;
  rows: NotarialFeeRow[];
}

/**
 * An order's journal fees are capped at its fee, and count on the same date as its income.
 * An entry without an order counts in full, on the date of its act.
 */
export function computeNotarialFees(
  orders: ReportRecords['orders'],
  journal: JournalRecords,
  range: DateRange,
): NotarialFeeReport {
  const { startTime } = getDayBounds(range.startDate);
  const { endTime } = getDayBounds(range.endDate);
  const readEntry = (entry: JournalEntry): JournalPayload | null => journal.getContent(entry.id);
  const rows = Array.from(journal.entriesByOrderId)
    .flatMap(([orderId, entries]) => {
      // An entry keeps the id of a deleted order until the server clears it.
      const summary = orders.get(orderId ?? '');
      if (!summary) {
        return entries
          .map(entry => buildEntryRow(entry, readEntry(entry)))
          .filter(row => isInRange(row.date, range));
      }
      const isOrderInRange = summary.sortTime >= startTime && summary.sortTime < endTime;
      return isOrderInRange ? buildOrderRow(summary.order, entries.map(readEntry)) : [];
    })
    .sort(compareByDate);
  return {
    totalCents: sumAmountCents(rows),
    actCount: sumBy(rows, row => row.actCount),
    unreadableCount: sumBy(rows, row => row.unreadableCount),
    rows,
  };
}

/** Returns the warning for a total that lacks some entries, or null when it is complete. */
export function describeUnreadableEntries({ unreadableCount }: NotarialFeeReport): string | null {
  const entryCount = formatCount(unreadableCount, 'journal entry', 'journal entries');
  return unreadableCount === 0 ? null : `Notarial fees leave out ${entryCount} that can’t be read.`;
}

function buildOrderRow(order: Order, contents: (JournalPayload | null)[]): NotarialFeeRow {
  const journalCents = sumBy(contents, content => content?.feeCents ?? 0);
  return {
    id: order.id,
    date: getServiceDate(order),
    signerNames: order.signerNames,
    actCount: contents.length,
    unreadableCount: contents.filter(content => content === null).length,
    journalCents,
    amountCents: Math.min(journalCents, order.feeCents),
  };
}

function buildEntryRow(entry: JournalEntry, content: JournalPayload | null): NotarialFeeRow {
  const journalCents = content?.feeCents ?? 0;
  return {
    id: entry.id,
    date: toCalendarDate(content?.performedAt ?? entry.createdAt),
    signerNames: content ? [content.signerName] : [],
    actCount: 1,
    unreadableCount: content ? 0 : 1,
    journalCents,
    amountCents: journalCents,
  };
}
