import type { ReactElement } from 'react';

import { Amount, Banner, CheckRow, ListCard, Section } from '../../components/ui';
import {
  describeDueDate,
  describeInvoice,
  type InvoiceSummary,
  isInvoiceOverdue,
  sumBalances,
} from '../../domain/invoices/invoiceSummary';
import { formatMoney } from '../../domain/money';
import { allocateDeposit, type DepositMatch } from '../../domain/payments/allocation';
import { joinDetails } from '../../domain/text';
import type { CalendarDate } from '../../types/records';

interface AllocationState {
  amountCents: number;
  invoices: readonly InvoiceSummary[];
  selectedInvoices: readonly InvoiceSummary[];
  match: DepositMatch;
  today: CalendarDate;
}

/** The invoices that a deposit can pay, with the part of it that each ticked one gets. */
export function DepositAllocation({
  onChoose,
  ...state
}: AllocationState & { onChoose(invoiceIds: string[]): void }): ReactElement {
  const { amountCents, invoices, selectedInvoices, today } = state;
  const allocations = allocateDeposit(amountCents, selectedInvoices);
  const selectedIds = selectedInvoices.map(({ invoice }) => invoice.id);
  return (
    <Section title="What it pays">
      {amountCents > 0 && <MatchBanner {...state} />}
      <ListCard>
        {invoices.map(summary => {
          const { id } = summary.invoice;
          const allocation = allocations.find(other => other.summary === summary);
          return (
            <CheckRow
              key={id}
              title={describeInvoice(summary.invoice)}
              subtitle={joinDetails(
                formatMoney(summary.balanceCents),
                summary.status === 'draft' ? 'Not sent' : describeDueDate(summary, today),
              )}
              trailing={allocation && <Amount>{formatMoney(allocation.amountCents)}</Amount>}
              value={selectedIds.includes(id)}
              onChange={isChecked =>
                onChoose(isChecked ? [...selectedIds, id] : selectedIds.filter(other => other !== id))
              }
            />
          );
        })}
      </ListCard>
    </Section>
  );
}

function MatchBanner({
  amountCents,
  invoices,
  selectedInvoices,
  match,
  today,
}: AllocationState): ReactElement | null {
  const selectedCents = sumBalances(selectedInvoices);
  if (selectedCents === amountCents) {
    const skipped = invoices.find(
      summary => !selectedInvoices.includes(summary) && isInvoiceOverdue(summary, today),
    );
    const title =
      selectedInvoices.length === 1
        ? 'This pays it in full'
        : `These ${selectedInvoices.length} add up exactly`;
    return (
      <Banner
        tone="primary"
        icon="task-alt"
        title={title}
        message={skipped && `${describeInvoice(skipped.invoice)} stays overdue.`}
      />
    );
  }
  if (selectedCents > amountCents) {
    return (
      <Banner
        tone="warning"
        icon="timelapse"
        title="A partial payment"
        message={`${formatMoney(selectedCents - amountCents)} will still be owed on what you ticked.`}
      />
    );
  }
  if (amountCents > sumBalances(invoices)) {
    return invoices.length > 1 ? (
      <Banner
        tone="danger"
        icon="error"
        title={`Their whole balance is ${formatMoney(sumBalances(invoices))}`}
      />
    ) : null;
  }
  const title = match.kind === 'several' ? 'Several combinations match' : 'Which invoices does it pay?';
  return <Banner tone="info" icon="rule" title={title} message="Tick the ones that this payment is for." />;
}
