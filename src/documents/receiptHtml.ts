import { formatDate } from '../domain/dates';
import { describeInvoice } from '../domain/invoices/invoiceSummary';
import { formatMoney } from '../domain/money';
import type { Allocation } from '../domain/payments/allocation';
import { type Deposit, describePaymentMethod } from '../domain/payments/deposit';
import type { Profile } from '../types/api';
import { html } from './html';
import { renderPage, renderTotalRow } from './page';

export function renderReceiptHtml(
  deposit: Deposit,
  allocations: Allocation[],
  payerName: string,
  profile: Profile,
): string {
  const rows = allocations.map(
    ({ summary, amountCents }) =>
      html`<tr>
        <td>${describeInvoice(summary.invoice)}</td>
        <td class="number">${formatMoney(summary.balanceCents)}</td>
        <td class="number">${formatMoney(amountCents)}</td>
      </tr>`,
  );
  const content = html`
    <section class="columns">
      <div>
        <h3>Received from</h3>
        <p><strong>${payerName}</strong></p>
      </div>
      <div class="number">
        <h3>Paid by</h3>
        <p>${describePaymentMethod(deposit)}</p>
      </div>
    </section>
    <section>
      <table>
        <thead>
          <tr>
            <th>Invoice</th>
            <th class="number">Balance left</th>
            <th class="number">Paid</th>
          </tr>
        </thead>
        <tbody>
          ${rows}
        </tbody>
      </table>
      <table class="totals">
        ${renderTotalRow('Total received', formatMoney(deposit.amountCents))}
      </table>
    </section>
  `;
  return renderPage(profile, 'Receipt', formatDate(deposit.receivedOn), content);
}
