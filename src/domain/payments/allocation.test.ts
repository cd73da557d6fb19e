import { buildInvoice, buildInvoiceLine } from '../../../dev/testing/rowBuilders';
import { summarizeInvoice } from '../invoices/invoiceSummary';
import { allocateDeposit, matchDeposit } from './allocation';

function buildOpenInvoices(...balancesCents: number[]) {
  return balancesCents.map(cents => summarizeInvoice(buildInvoice({ lines: [buildInvoiceLine(cents)] }), []));
}

it('suggests $125 + $175 for a $300 check, and skips the oldest $150', () => {
  const invoices = buildOpenInvoices(15000, 12500, 11000, 17500);

  expect(matchDeposit(30000, invoices)).toEqual({ kind: 'exact', invoices: [invoices[1], invoices[3]] });
});

it('reports several combinations for a $250 check and three balances of $125', () => {
  expect(matchDeposit(25000, buildOpenInvoices(12500, 12500, 12500))).toEqual({ kind: 'several' });
});

it('reports several combinations when only a part of the sum is ambiguous', () => {
  expect(matchDeposit(30000, buildOpenInvoices(12500, 12500, 17500))).toEqual({ kind: 'several' });
});

it('never uses one invoice twice', () => {
  expect(matchDeposit(25000, buildOpenInvoices(12500, 30000))).toEqual({ kind: 'none' });
});

it('fills each balance before the next', () => {
  const allocations = allocateDeposit(20000, buildOpenInvoices(15000, 12500, 11000));

  expect(allocations.map(allocation => allocation.amountCents)).toEqual([15000, 5000]);
});

it('ignores a $0 draft when it looks for an exact match', () => {
  const invoices = buildOpenInvoices(0, 12500, 17500);

  expect(matchDeposit(12500, invoices)).toEqual({ kind: 'exact', invoices: [invoices[1]] });
});
