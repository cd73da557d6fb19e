import { createSelector } from '@reduxjs/toolkit';

import { groupBy } from '../../domain/collections';
import type { DateRange } from '../../domain/reports/dateRange';
import { computeReport } from '../../domain/reports/report';
import type { JournalRecords } from '../../domain/reports/reportRecords';
import type { RootState } from '../store';
import { createAppSelector } from './createAppSelector';
import { getEntryContent } from './journalContent';
import { selectMileageRates } from './profile';

const selectJournalRecords = createAppSelector(
  [state => state.tables.journalEntries.byId, state => state.tables.journalVersions],
  (entries, versions): JournalRecords => ({
    entriesByOrderId: groupBy(entries.values(), entry => entry.orderId),
    getContent: entryId => getEntryContent(versions, entryId),
  }),
);

const selectReportRecords = createAppSelector(
  [
    state => state.tables.companies.byId,
    state => state.summaries.orders,
    state => state.summaries.invoices,
    state => state.tables.payments.byId,
    state => state.tables.trips.byId,
    state => state.tables.expenses.byId,
    selectMileageRates,
    state => (state.sync.isJournalLoaded ? selectJournalRecords(state) : null),
  ],
  (companies, orders, invoices, payments, trips, expenses, rates, journal) => ({
    companies,
    orders,
    invoices,
    payments,
    trips,
    expenses,
    rates,
    journal,
  }),
);

/** Caches a result for each range, because a report and the rows of one of its periods are on the stack together. */
export const selectReport = createSelector(
  [
    selectReportRecords,
    (_state: RootState, range: DateRange) => range.startDate,
    (_state: RootState, range: DateRange) => range.endDate,
  ],
  (records, startDate, endDate) => computeReport(records, { startDate, endDate }),
);
