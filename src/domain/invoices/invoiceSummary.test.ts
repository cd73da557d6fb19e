import { buildInvoice, buildInvoiceLine, buildPayment } from '../../../dev/testing/rowBuilders';
import vectors from '../../../server/api/testdata/invoice_totals.json';
import { isInvoiceOverdue, summarizeInvoice } from './invoiceSummary';

const INSTANT = '2027-03-01T12:00:00.000Z';

it.each(vectors)(
  '$name',
  ({ lines, isSent, isVoid, paymentCents = [], writeOffCents = 0, totalCents, status }) => {
    const invoice = buildInvoice({
      lines: lines.map(([quantity, unitPriceCents]) => buildInvoiceLine(unitPriceCents!, { quantity })),
      sentAt: isSent ? INSTANT : null,
      voidedAt: isVoid ? INSTANT : null,
      writeOffCents,
    });

    expect(
      summarizeInvoice(
        invoice,
        paymentCents.map(cents => buildPayment(cents)),
      ),
    ).toMatchObject({ totalCents, status });
  },
);

it.each([
  ['2027-03-16', false],
  ['2027-03-17', true],
])('on %s, overdue is %p for an invoice due March 16', (today, expected) => {
  const summary = summarizeInvoice(buildInvoice({ issueDate: '2027-03-01', termsDays: 15 }), []);

  expect(isInvoiceOverdue(summary, today)).toBe(expected);
});

it('never counts a draft as overdue', () => {
  expect(isInvoiceOverdue(summarizeInvoice(buildInvoice({ sentAt: null }), []), '2030-01-01')).toBe(false);
});
