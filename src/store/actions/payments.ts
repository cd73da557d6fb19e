import { renderReceiptHtml } from '../../documents/receiptHtml';
import { createRow, updateRow } from '../../domain/changes';
import { toCalendarDate, toInstant } from '../../domain/dates';
import { createId } from '../../domain/ids';
import { getLineAmountCents, getRecipient } from '../../domain/invoices/invoiceSummary';
import { buildChargeLine, buildInvoiceValues } from '../../domain/invoices/newInvoice';
import { formatMoney } from '../../domain/money';
import { sumBy } from '../../domain/numbers';
import { listBillableCharges } from '../../domain/orders/orderSummary';
import { allocateDeposit, findDepositProblem } from '../../domain/payments/allocation';
import type { Deposit, DepositDetails } from '../../domain/payments/deposit';
import { UserError } from '../../domain/UserError';
import type { PaymentMethod } from '../../types/api';
import { selectOrderSummary } from '../selectors/orders';
import { selectProfile } from '../selectors/profile';
import type { AppThunk } from '../store';
import { requireInvoice } from './invoices';
import { requireRow } from './requireRow';
import { deleteRows } from './rows';
import { shareAsPdf } from './sharing';

/** Applies one deposit to invoices in the given order, and returns the deposit id. A payment issues a draft. */
export function recordDeposit(
  invoiceIds: string[],
  amountCents: number,
  details: DepositDetails,
): AppThunk<string> {
  return (_dispatch, getState, { replica, services }) => {
    const invoices = invoiceIds
      .map(id => requireInvoice(getState(), id))
      .filter(({ status }) => status !== 'void');
    const problem = findDepositProblem(amountCents, invoices);
    if (problem) {
      throw new UserError(problem);
    }
    const depositId = createId();
    const changes = allocateDeposit(amountCents, invoices).flatMap(
      ({ summary: { invoice }, ...allocation }) => [
        createRow('payments', createId(), { ...details, ...allocation, depositId, invoiceId: invoice.id }),
        updateRow('invoices', invoice, { sentAt: invoice.sentAt ?? toInstant(services.clock.now()) }),
      ],
    );
    replica.commit(`Recorded a ${formatMoney(amountCents)} payment`, changes);
    return depositId;
  };
}

/** Creates an order's invoice and its full payment in one step, and returns the deposit id. */
export function recordPaidNow(orderId: string, method: PaymentMethod): AppThunk<string> {
  return (_dispatch, getState, { replica, services }) => {
    const summary = requireRow(selectOrderSummary(getState(), orderId), 'order');
    const lines = listBillableCharges(summary).map(buildChargeLine);
    if (lines.length === 0) {
      throw new UserError('This order is already invoiced. Record the payment on its invoice.');
    }
    const now = services.clock.now();
    const invoiceId = createId();
    const depositId = createId();
    const amountCents = sumBy(lines, getLineAmountCents);
    const invoiceValues = buildInvoiceValues(requireRow(summary.company, 'company'), lines, now);
    replica.commit(`Recorded a ${formatMoney(amountCents)} payment`, [
      createRow('invoices', invoiceId, { ...invoiceValues, sentAt: toInstant(now) }),
      createRow('payments', createId(), {
        invoiceId,
        depositId,
        amountCents,
        method,
        reference: '',
        receivedOn: toCalendarDate(now),
      }),
    ]);
    return depositId;
  };
}

/** Reopens the invoices that a deposit paid, and returns the function that undoes it. */
export function removeDeposit({ payments, amountCents }: Deposit): AppThunk<() => void> {
  return deleteRows(
    'payments',
    payments.map(payment => payment.id),
    `a ${formatMoney(amountCents)} payment`,
  );
}

export function shareReceipt(deposit: Deposit): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const state = getState();
    const allocations = deposit.payments.map(({ invoiceId, amountCents }) => ({
      summary: requireInvoice(state, invoiceId),
      amountCents,
    }));
    const { invoice } = requireRow(allocations[0], 'payment').summary;
    const payerName = getRecipient(invoice, state.tables.companies.byId.get(invoice.companyId)).name;
    const html = renderReceiptHtml(deposit, allocations, payerName, selectProfile(state));
    await dispatch(shareAsPdf(html, `Receipt ${deposit.receivedOn}.pdf`));
  };
}
