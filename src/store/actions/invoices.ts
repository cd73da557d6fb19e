import { createRow, updateRow } from '../../domain/changes';
import { toInstant } from '../../domain/dates';
import { createId } from '../../domain/ids';
import type { InvoiceInput } from '../../domain/invoices/invoiceForm';
import type { InvoiceSummary } from '../../domain/invoices/invoiceSummary';
import { buildChargeLine, buildInvoiceValues } from '../../domain/invoices/newInvoice';
import { formatMoney } from '../../domain/money';
import { listBillableCharges } from '../../domain/orders/orderSummary';
import { getSigningName } from '../../domain/orders/signerNames';
import { findDepositProblem } from '../../domain/payments/allocation';
import { UserError } from '../../domain/UserError';
import type { Invoice, InvoiceLine } from '../../types/api';
import type { RowValues } from '../../types/records';
import { selectInvoiceSummary } from '../selectors/invoices';
import { selectOrderSummary } from '../selectors/orders';
import type { AppThunk, RootState } from '../store';
import { resolveCompanyChoice } from './companies';
import { requireRow } from './requireRow';

/** Bills what is left to bill on an order, and returns the invoice id. A second call returns the same invoice. */
export function invoiceOrder(orderId: string): AppThunk<string> {
  return (_dispatch, getState, { replica, services }) => {
    const summary = requireRow(selectOrderSummary(getState(), orderId), 'order');
    const lines = listBillableCharges(summary).map(buildChargeLine);
    if (lines.length === 0) {
      const latestInvoice = summary.invoices.at(-1);
      if (!latestInvoice) {
        throw new UserError('This order has nothing to invoice.');
      }
      return latestInvoice.invoice.id;
    }
    const invoiceId = createId();
    const values = buildInvoiceValues(requireRow(summary.company, 'company'), lines, services.clock.now());
    replica.commit(`Invoiced ${getSigningName(summary.order.signerNames)}`, [
      createRow('invoices', invoiceId, values),
    ]);
    return invoiceId;
  };
}

/** Creates a draft, or edits initialInvoice. Returns its id. */
export function saveInvoice(
  { company, ...details }: InvoiceInput,
  initialInvoice?: Invoice,
): AppThunk<string> {
  return (_dispatch, getState, { replica }) => {
    if (initialInvoice && requireInvoice(getState(), initialInvoice.id).status !== 'draft') {
      throw new UserError('Only a draft can be edited. Void this invoice and make a new one instead.');
    }
    checkChargesNotInvoiced(getState(), details.lines, initialInvoice?.id);
    const { companyId, changes } = resolveCompanyChoice(getState(), company);
    const values = { ...details, companyId };
    const change = initialInvoice
      ? updateRow('invoices', initialInvoice, values)
      : createRow('invoices', createId(), {
          ...values,
          sentAt: null,
          voidedAt: null,
          writeOffCents: 0,
          writeOffReason: '',
        });
    replica.commit(`Saved an invoice for ${company.name}`, [...changes, change]);
    return change.id;
  };
}

export function markInvoiceSent(invoiceId: string): AppThunk {
  return updateInvoice(invoiceId, 'Marked as sent', ({ invoice }, now) => ({
    sentAt: invoice.sentAt ?? toInstant(now),
  }));
}

export function voidInvoice(invoiceId: string): AppThunk {
  return updateInvoice(invoiceId, 'Voided', ({ invoice, paidCents }, now) => {
    if (paidCents > 0) {
      throw new UserError('Remove this invoice’s payments before you void it.');
    }
    return { voidedAt: invoice.voidedAt ?? toInstant(now) };
  });
}

export function writeOffBalance(invoiceId: string, amountCents: number, reason: string): AppThunk {
  return updateInvoice(invoiceId, `Wrote off ${formatMoney(amountCents)}`, summary => {
    const problem = findDepositProblem(amountCents, [summary]);
    if (problem) {
      throw new UserError(problem);
    }
    return { writeOffCents: summary.invoice.writeOffCents + amountCents, writeOffReason: reason };
  });
}

export function removeWriteOff(invoiceId: string): AppThunk {
  return updateInvoice(invoiceId, 'Removed the write-off', () => ({ writeOffCents: 0, writeOffReason: '' }));
}

export function requireInvoice(state: RootState, invoiceId: string): InvoiceSummary {
  return requireRow(selectInvoiceSummary(state, invoiceId), 'invoice');
}

/** Throws when a line's charge is on an invoice other than invoiceId, as after a save on another device. */
function checkChargesNotInvoiced(
  state: RootState,
  lines: readonly InvoiceLine[],
  invoiceId: string | undefined,
): void {
  for (const { orderId, chargeId, signerNames } of lines) {
    const charge = selectOrderSummary(state, orderId ?? '')?.charges.find(({ id }) => id === chargeId);
    if (charge?.invoice && charge.invoice.invoice.id !== invoiceId) {
      const invoiceName = charge.invoice.invoice.number ?? 'another invoice';
      throw new UserError(
        `The ${getSigningName(signerNames)} line is already on ${invoiceName}. Remove it here.`,
      );
    }
  }
}

function updateInvoice(
  invoiceId: string,
  label: string,
  getValues: (summary: InvoiceSummary, now: number) => Partial<RowValues<'invoices'>>,
): AppThunk {
  return (_dispatch, getState, { replica, services }) => {
    const summary = requireInvoice(getState(), invoiceId);
    const values = getValues(summary, services.clock.now());
    replica.commit(`${summary.invoice.number ?? 'Invoice'}: ${label}`, [
      updateRow('invoices', summary.invoice, values),
    ]);
  };
}
