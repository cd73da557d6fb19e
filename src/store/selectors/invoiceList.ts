import {
  compareNewestFirst,
  type InvoiceFilter,
  matchesInvoiceFilter,
} from '../../domain/invoices/invoiceFilter';
import { filterByQuery, toSearchText } from '../../domain/text';
import type { Invoice } from '../../types/api';
import type { CalendarDate } from '../../types/records';
import type { RootState } from '../store';
import { cacheByObject } from './cacheByObject';
import { getCompanySearchText } from './companies';
import { createAppSelector } from './createAppSelector';
import { selectInvoiceSummaries, selectUnpaidInvoices } from './invoices';

const getInvoiceSearchText = cacheByObject(({ number, recipientName, lines }: Invoice) =>
  toSearchText(
    [number, recipientName, ...lines.map(line => `${line.signerNames.join(' ')} ${line.fileNumber}`)].join(
      ' ',
    ),
  ),
);

const selectNewestInvoices = createAppSelector([selectInvoiceSummaries], invoices =>
  [...invoices].sort(compareNewestFirst),
);

/** Unpaid invoices come earliest due date first, and settled ones newest first. */
export const selectFilteredInvoices = createAppSelector(
  [
    (state: RootState, filter: InvoiceFilter) =>
      filter === 'paid' || filter === 'void' ? selectNewestInvoices(state) : selectUnpaidInvoices(state),
    (_state, filter: InvoiceFilter) => filter,
    (_state, _filter: InvoiceFilter, today: CalendarDate) => today,
  ],
  (invoices, filter, today) => invoices.filter(invoice => matchesInvoiceFilter(invoice, filter, today)),
);

/** Searches invoices of every status by number, company, signer and file number. */
export const selectMatchingInvoices = createAppSelector(
  [selectNewestInvoices, state => state.tables.companies, (_state, query: string) => query],
  (invoices, companies, query) =>
    filterByQuery(
      invoices,
      query,
      ({ invoice }) =>
        `${getInvoiceSearchText(invoice)} ${getCompanySearchText(companies.byId.get(invoice.companyId))}`,
    ),
);
