import type { Payment, PaymentMethod } from '../../types/api';
import { groupBy } from '../collections';
import { sumBy } from '../numbers';

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  check: 'Check',
  direct_deposit: 'Direct deposit',
  zelle: 'Zelle',
  cash: 'Cash',
  card: 'Card',
  other: 'Other',
};

export type DepositDetails = Pick<Payment, 'receivedOn' | 'method' | 'reference'>;

/** One check or transfer. It is stored as one payment for each invoice that it pays. */
export interface Deposit extends DepositDetails {
  id: string;
  amountCents: number;
  payments: Payment[];
}

/** Groups payments into deposits, latest first. */
export function listDeposits(payments: Iterable<Payment>): Deposit[] {
  const deposits: Deposit[] = [];
  groupBy(payments, payment => payment.depositId).forEach((parts, id) => {
    if (parts[0]) {
      const { receivedOn, method, reference } = parts[0];
      deposits.push({
        id,
        receivedOn,
        method,
        reference,
        payments: parts,
        amountCents: sumBy(parts, part => part.amountCents),
      });
    }
  });
  return deposits.sort((a, b) => Date.parse(b.receivedOn) - Date.parse(a.receivedOn));
}

/** Formats as "Check 20418" or "Cash". */
export function describePaymentMethod({ method, reference }: DepositDetails): string {
  return `${PAYMENT_METHOD_LABELS[method]} ${reference}`.trim();
}
