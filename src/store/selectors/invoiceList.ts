import {
  compareNewestFirst,
  type InvoiceFilter,
  matchesInvoiceFilter,
} from '../../domain/invoices/invoiceFilter';
import type { InvoiceSummary } from '../../domain/invoices/invoiceSummary';
import { filterByQuery, toSearchText } from '../../domain/text';
import type { Company, Invoice } from '../../types/api';
import type { CalendarDate } from '../../types/records';
import type { RootState } from '../store';
import { cacheByObject } from './cacheByObject';
import { getCompanySearchText } from './companies';
import { createAppSelector } from './createAppSelector';
import { selectInvoiceSummaries, selectUnpaidInvoices } from './invoices';

function buildInvoiceSearchText(
  { number, recipientName, lines }: Invoice,
  company: Company | undefined,
): string {
  let text = `${number ?? ''} ${recipientName}`;
  for (const line of lines) {
    text += ` ${line.signerNames.join(' ')} ${line.fileNumber}`;
  }
  return `${toSearchText(text)} ${getCompanySearchText(company)}`;
}

/** The cached texts include company names, so the cache is replaced when a company changes. */
const selectSearchTextGetter = createAppSelector([state => state.tables.companies], companies =>
  cacheByObject(({ invoice }: InvoiceSummary) =>
    buildInvoiceSearchText(invoice, companies.byId.get(invoice.companyId)),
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
  [selectNewestInvoices, (_state, query: string) => query, selectSearchTextGetter],
  filterByQuery<InvoiceSummary>,
);
