import { type InvoiceSummary, sumBalances } from '../invoices/invoiceSummary';
import { formatMoney } from '../money';

/** Bounds the search, so that typing an amount never stalls. */
const MAX_SEARCH_STEP_COUNT = 100_000;

export type DepositMatch =
  | { kind: 'exact'; invoices: readonly InvoiceSummary[] }
  /** "unknown" means that the search was too large to finish. */
  | { kind: 'several' | 'none' | 'unknown' };

export interface Allocation {
  summary: InvoiceSummary;
  amountCents: number;
}

/** One way to reach a sum, as a linked list of invoices. */
interface Combination {
  invoice: InvoiceSummary | null;
  rest: Combination | null;
  isAmbiguous: boolean;
}

/** Finds whether exactly one set of invoices has balances that add up to amountCents. */
export function matchDeposit(amountCents: number, invoices: readonly InvoiceSummary[]): DepositMatch {
  if (amountCents === sumBalances(invoices)) {
    return { kind: 'exact', invoices };
  }
  const combinationsBySum = new Map<number, Combination>([
    [0, { invoice: null, rest: null, isAmbiguous: false }],
  ]);
  let stepCount = 0;
  for (const invoice of invoices.filter(({ balanceCents }) => balanceCents > 0)) {
    stepCount += combinationsBySum.size;
    if (stepCount > MAX_SEARCH_STEP_COUNT) {
      return { kind: 'unknown' };
    }
    new Map(combinationsBySum).forEach((rest, restCents) => {
      const sumCents = restCents + invoice.balanceCents;
      if (sumCents <= amountCents) {
        combinationsBySum.set(sumCents, {
          invoice,
          rest,
          isAmbiguous: rest.isAmbiguous || combinationsBySum.has(sumCents),
        });
      }
    });
    if (combinationsBySum.get(amountCents)?.isAmbiguous) {
      return { kind: 'several' };
    }
  }
  const matchedInvoices = listInvoices(combinationsBySum.get(amountCents) ?? null);
  return matchedInvoices.length > 0 ? { kind: 'exact', invoices: matchedInvoices } : { kind: 'none' };
}

/** Spreads amountCents over invoices in order, filling each balance before the next. */
export function allocateDeposit(amountCents: number, invoices: readonly InvoiceSummary[]): Allocation[] {
  const allocations: Allocation[] = [];
  let remainingCents = amountCents;
  for (const summary of invoices) {
    const allocatedCents = Math.min(remainingCents, summary.balanceCents);
    if (allocatedCents > 0) {
      allocations.push({ summary, amountCents: allocatedCents });
      remainingCents -= allocatedCents;
    }
  }
  return allocations;
}

/** Returns why amountCents cannot be applied to invoices, in the user's words, or null when it can. */
export function findDepositProblem(amountCents: number, invoices: readonly InvoiceSummary[]): string | null {
  if (invoices.length === 0) {
    return 'Tick the invoices that this payment covers';
  }
  const balanceCents = sumBalances(invoices);
  return amountCents > balanceCents ? `That’s more than the ${formatMoney(balanceCents)} balance` : null;
}

function listInvoices(combination: Combination | null): InvoiceSummary[] {
  return combination?.invoice ? [...listInvoices(combination.rest), combination.invoice] : [];
}
