import type { IconName } from '../../components/ui';
import { formatShortDate } from '../../domain/dates';
import {
  describeDueDate,
  formatInvoiceNumber,
  getRecipient,
  INVOICE_STATUS_LABELS,
  isInvoiceOpen,
  isInvoiceOverdue,
} from '../../domain/invoices/invoiceSummary';
import { formatMoney } from '../../domain/money';
import { getServiceDate } from '../../domain/orders/orderStatus';
import { getSigningName } from '../../domain/orders/signerNames';
import { formatCount, joinDetails } from '../../domain/text';
import { selectInvoiceSummary } from '../../store/selectors/invoices';
import { getEntryContent } from '../../store/selectors/journalContent';
import type { RootState } from '../../store/store';
import type { Tone } from '../../theme/colors';
import type { CalendarDate } from '../../types/records';

interface Citation {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle?: string;
}

/** Returns undefined when id belongs to another record type. */
type CitationSelector = (state: RootState, id: string, today: CalendarDate) => Citation | undefined;

const selectInvoiceCitation: CitationSelector = (state, id, today) => {
  const summary = selectInvoiceSummary(state, id);
  if (!summary) {
    return undefined;
  }
  const { invoice, status } = summary;
  const isOpen = isInvoiceOpen(summary);
  return {
    icon: 'receipt-long',
    tone: isInvoiceOverdue(summary, today) ? 'danger' : 'warning',
    title: joinDetails(
      formatInvoiceNumber(invoice),
      formatMoney(isOpen ? summary.balanceCents : summary.totalCents),
    ),
    subtitle: joinDetails(
      isOpen ? describeDueDate(summary, today) : INVOICE_STATUS_LABELS[status],
      getRecipient(invoice, state.tables.companies.byId.get(invoice.companyId)).name,
    ),
  };
};

const selectOrderCitation: CitationSelector = ({ tables }, id, today) => {
  const order = tables.orders.byId.get(id);
  return (
    order && {
      icon: 'assignment',
      tone: 'info',
      title: joinDetails(getSigningName(order.signerNames), formatMoney(order.feeCents)),
      subtitle: joinDetails(
        formatShortDate(getServiceDate(order), today),
        tables.companies.byId.get(order.companyId)?.name,
      ),
    }
  );
};

const selectPaymentCitation: CitationSelector = ({ tables }, id, today) => {
  const payment = tables.payments.byId.get(id);
  const invoice = payment && tables.invoices.byId.get(payment.invoiceId);
  return (
    payment && {
      icon: 'payments',
      tone: 'primary',
      title: joinDetails(invoice && formatInvoiceNumber(invoice), formatMoney(payment.amountCents)),
      subtitle: joinDetails(
        `Received ${formatShortDate(payment.receivedOn, today)}`,
        invoice && tables.companies.byId.get(invoice.companyId)?.name,
      ),
    }
  );
};

const selectTripCitation: CitationSelector = ({ tables }, id, today) => {
  const trip = tables.trips.byId.get(id);
  return (
    trip && {
      icon: 'directions-car',
      tone: 'info',
      title: formatCount(trip.miles, 'mile'),
      subtitle: joinDetails(formatShortDate(trip.date, today), trip.purpose || trip.destination),
    }
  );
};

const selectExpenseCitation: CitationSelector = ({ tables }, id, today) => {
  const expense = tables.expenses.byId.get(id);
  return (
    expense && {
      icon: 'shopping-bag',
      tone: 'warning',
      title: joinDetails(expense.vendor || 'Expense', formatMoney(expense.amountCents)),
      subtitle: formatShortDate(expense.date, today),
    }
  );
};

const selectJournalCitation: CitationSelector = ({ tables }, id) => {
  const entry = tables.journalEntries.byId.get(id);
  const content = entry && getEntryContent(tables.journalVersions, id);
  return (
    entry && {
      icon: 'menu-book',
      tone: 'purple',
      title: joinDetails(`Entry ${entry.seq}`, content?.signerName),
      subtitle: content?.docTitle,
    }
  );
};

const selectCompanyCitation: CitationSelector = ({ tables }, id) => {
  const company = tables.companies.byId.get(id);
  return (
    company && { icon: 'apartment', tone: 'neutral', title: company.name, subtitle: company.contactName }
  );
};

const selectProfileCitation: CitationSelector = ({ tables }, id) =>
  tables.profiles.byId.get(id) && { icon: 'settings', tone: 'neutral', title: 'Your settings' };

const CITATION_SELECTORS = [
  selectInvoiceCitation,
  selectOrderCitation,
  selectPaymentCitation,
  selectTripCitation,
  selectExpenseCitation,
  selectJournalCitation,
  selectCompanyCitation,
  selectProfileCitation,
];

/** Describes the record with this id, whatever its type. */
export function selectCitation(state: RootState, id: string, today: CalendarDate): Citation {
  const title = state.sync.isJournalLoaded ? 'No longer in your records' : 'Loading…';
  return (
    CITATION_SELECTORS.map(select => select(state, id, today)).find(Boolean) ?? {
      icon: 'help-outline',
      tone: 'neutral',
      title,
    }
  );
}
