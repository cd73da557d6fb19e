import { describeTerms } from '../domain/companies/company';
import { formatDate } from '../domain/dates';
import {
  formatInvoiceNumber,
  getLineAmountCents,
  getRecipient,
  type InvoiceSummary,
} from '../domain/invoices/invoiceSummary';
import { formatMoney } from '../domain/money';
import { formatNumber } from '../domain/numbers';
import { joinDetails } from '../domain/text';
import type { Company, InvoiceLine, Profile } from '../types/api';
import { html, type SafeHtml } from './html';
import { renderPage, renderTotalRow } from './page';

/** Returns the one invoice template, which is previewed, shared and emailed. */
export function renderInvoiceHtml(
  summary: InvoiceSummary,
  company: Company | undefined,
  profile: Profile,
): string {
  const { invoice } = summary;
  const recipient = getRecipient(invoice, company);
  const content = html`
    <section class="columns">
      <div>
        <h3>Bill to</h3>
        <p><strong>${recipient.name}</strong></p>
        ${company?.contactName && html`<p class="muted">Attn: ${company.contactName}</p>`}
        <p class="muted">${recipient.email}</p>
      </div>
      <div class="columns number">
        <div>
          <h3>Issued</h3>
          <p>${formatDate(invoice.issueDate)}</p>
        </div>
        <div>
          <h3>Due</h3>
          <p><strong>${formatDate(summary.dueDate)}</strong></p>
          <p class="muted">${describeTerms(invoice.termsDays)}</p>
        </div>
      </div>
    </section>
    <section>
      <table>
        <thead>
          <tr>
            <th>Date</th>
            <th>Service</th>
            <th class="number">Qty</th>
            <th class="number">Rate</th>
            <th class="number">Amount</th>
          </tr>
        </thead>
        <tbody>
          ${invoice.lines.map(renderLine)}
        </tbody>
      </table>
      ${renderTotals(summary)}
    </section>
    ${renderPanel('How to pay', profile.paymentInstructions)} ${renderPanel('Notes', invoice.notes)}
  `;
  return renderPage(
    profile,
    summary.status === 'void' ? 'Void invoice' : 'Invoice',
    formatInvoiceNumber(invoice),
    content,
  );
}

function renderLine(line: InvoiceLine): SafeHtml {
  return html`<tr>
    <td class="nowrap">${line.serviceDate && formatDate(line.serviceDate)}</td>
    <td>
      <strong>${line.description}</strong>
      <p class="muted">
        ${joinDetails(line.signerNames.join(', '), line.fileNumber && `File ${line.fileNumber}`)}
      </p>
    </td>
    <td class="number">${formatNumber(line.quantity)}</td>
    <td class="number">${formatMoney(line.unitPriceCents)}</td>
    <td class="number">${formatMoney(getLineAmountCents(line))}</td>
  </tr>`;
}

function renderTotals({ invoice, status, totalCents, paidCents, balanceCents }: InvoiceSummary): SafeHtml {
  return html`<table class="totals">
    ${renderTotalRow('Subtotal', formatMoney(totalCents + invoice.writeOffCents))}
    ${invoice.writeOffCents > 0 && renderTotalRow('Adjustment', formatMoney(-invoice.writeOffCents))}
    ${paidCents > 0 && renderTotalRow('Payments received', formatMoney(-paidCents))}
    ${renderTotalRow('Balance due', formatMoney(status === 'void' ? 0 : balanceCents))}
  </table>`;
}

function renderPanel(heading: string, text: string): SafeHtml | false {
  return (
    text !== '' &&
    html`<section class="panel">
      <h3>${heading}</h3>
      <p class="multiline">${text}</p>
    </section>`
  );
}
