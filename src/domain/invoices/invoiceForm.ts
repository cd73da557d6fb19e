import { z } from 'zod';

import type { Invoice, InvoiceLine } from '../../types/api';
import { FIELD_LIMITS } from '../../types/fieldLimits';
import type { CalendarDate } from '../../types/records';
import { type CompanyChoice, DEFAULT_TERMS_DAYS, isPrivateClient } from '../companies/company';
import {
  createChoiceSchema,
  createNumberSchema,
  createTextSchema,
  moneySchema,
  optionalEmailSchema,
} from '../fieldSchemas';
import { createId } from '../ids';
import { formatPlainMoney } from '../money';
import { sumBy } from '../numbers';
import type { Charge, OrderSummary } from '../orders/orderSummary';
import { getLineAmountCents } from './invoiceSummary';
import { buildChargeLine } from './newInvoice';

const LIMITS = FIELD_LIMITS.Invoice;

/** The part of a line that ties it to a charge. The editor passes it through unchanged. */
type ChargeLink = Omit<InvoiceLine, 'description' | 'quantity' | 'unitPriceCents'>;

const amountShape = {
  quantity: createNumberSchema(0.01, FIELD_LIMITS.InvoiceLine.quantity, 2),
  unitPrice: moneySchema,
};
const amountSchema = z.object(amountShape);

const lineSchema = z
  .object({
    ...amountShape,
    key: z.string(),
    description: createTextSchema(FIELD_LIMITS.InvoiceLine.description, 'Describe this line'),
    link: z.custom<ChargeLink>(),
  })
  .transform(({ description, quantity, unitPrice, link }): InvoiceLine => ({
    ...link,
    description,
    quantity,
    unitPriceCents: unitPrice,
  }));

export const termsDaysSchema = createNumberSchema(0, LIMITS.termsDays);

export const invoiceFormSchema = z
  .object({
    company: createChoiceSchema<CompanyChoice>('Choose who to bill'),
    recipientName: createTextSchema(LIMITS.recipientName),
    recipientEmail: optionalEmailSchema,
    lines: z
      .array(lineSchema)
      .min(1, 'Add at least one line')
      .max(LIMITS.lines, `Use at most ${LIMITS.lines} lines`),
    issueDate: z.string(),
    termsDays: termsDaysSchema,
    notes: createTextSchema(LIMITS.notes),
  })
  .refine(
    ({ company, lines }) =>
      !isPrivateClient(company) || new Set(lines.flatMap(line => line.orderId ?? [])).size <= 1,
    {
      path: ['lines'],
      error: 'A private client’s invoice covers one order',
    },
  )
  .refine(({ company, recipientName }) => !isPrivateClient(company) || recipientName !== '', {
    path: ['recipientName'],
    error: 'Enter who this invoice is for',
  });

export type InvoiceFormValues = z.input<typeof invoiceFormSchema>;
export type InvoiceInput = z.output<typeof invoiceFormSchema>;
export type LineFormValues = z.input<typeof lineSchema>;

/** Returns the values of invoice, or those of a new invoice with one blank line. */
export function toInvoiceFormValues(
  invoice: Invoice | undefined,
  company: CompanyChoice | null,
  today: CalendarDate,
): InvoiceFormValues {
  return {
    company,
    recipientName: invoice?.recipientName ?? '',
    recipientEmail: invoice?.recipientEmail ?? '',
    lines: invoice?.lines.map(toLineFormValues) ?? [createBlankLine()],
    issueDate: invoice?.issueDate ?? today,
    termsDays: String(invoice?.termsDays ?? DEFAULT_TERMS_DAYS),
    notes: invoice?.notes ?? '',
  };
}

/** Returns the earned charges that are on no invoice, and the charges on the invoice with editedInvoiceId. */
export function listAvailableCharges(orders: readonly OrderSummary[], editedInvoiceId?: string): Charge[] {
  return orders
    .flatMap(({ charges }) => charges)
    .filter(charge => (charge.invoice ? charge.invoice.invoice.id === editedInvoiceId : charge.isEarned));
}

/** Returns those of charges that belong to the invoice's company and are on none of its lines. */
export function listAddableCharges(
  { company, lines }: Pick<InvoiceFormValues, 'company' | 'lines'>,
  charges: readonly Charge[],
): Charge[] {
  return charges.filter(
    ({ id, order }) => order.companyId === company?.id && !lines.some(line => line.link.chargeId === id),
  );
}

/** Adds a line for charge in place of the blank lines. A private client's first charge names the recipient. */
export function addChargeLine(values: InvoiceFormValues, charge: Charge): InvoiceFormValues {
  const lines = values.lines.filter(line => !isBlankLine(line));
  const isNameMissing = isPrivateClient(values.company) && values.recipientName === '';
  return {
    ...values,
    recipientName: isNameMissing ? (charge.order.signerNames[0] ?? '') : values.recipientName,
    lines: [...lines, toLineFormValues(buildChargeLine(charge))],
  };
}

/** Removing the last charge of the recipient clears their name and email, so that neither stays on another client's order. */
export function removeLine(values: InvoiceFormValues, removedLine: LineFormValues): InvoiceFormValues {
  const lines = values.lines.filter(line => line !== removedLine);
  const hasRecipientAsSigner = (line: LineFormValues): boolean =>
    line.link.signerNames.includes(values.recipientName);
  const isRecipientRemoved = hasRecipientAsSigner(removedLine) && !lines.some(hasRecipientAsSigner);
  return { ...values, lines, ...(isRecipientRemoved && { recipientName: '', recipientEmail: '' }) };
}

/**
 * Addresses the invoice to company, on its terms and with all its uninvoiced charges. Typed lines stay.
 * Private clients are separate people, so their charges are added one at a time by the user.
 */
export function applyCompanyChoice(
  values: InvoiceFormValues,
  company: CompanyChoice & { termsDays?: number },
  charges: readonly Charge[],
): InvoiceFormValues {
  const typedLines = values.lines.filter(line => line.link.orderId === null && !isBlankLine(line));
  const chargeLines = isPrivateClient(company)
    ? []
    : listAddableCharges({ company, lines: typedLines }, charges)
        .slice(0, LIMITS.lines - typedLines.length)
        .map(buildChargeLine);
  const lines = [...chargeLines.map(toLineFormValues), ...typedLines];
  return {
    ...values,
    company,
    recipientName: '',
    recipientEmail: '',
    termsDays: String(company.termsDays ?? DEFAULT_TERMS_DAYS),
    lines: lines.length > 0 ? lines : [createBlankLine()],
  };
}

function toLineFormValues({ description, quantity, unitPriceCents, ...link }: InvoiceLine): LineFormValues {
  return {
    key: createId(),
    description,
    quantity: String(quantity),
    unitPrice: formatPlainMoney(unitPriceCents),
    link,
  };
}

export function createBlankLine(): LineFormValues {
  const link = { orderId: null, chargeId: null, serviceDate: null, signerNames: [], fileNumber: '' };
  return { key: createId(), description: '', quantity: '1', unitPrice: '', link };
}

function isBlankLine(line: LineFormValues): boolean {
  return line.description === '' && line.unitPrice === '';
}

/** Returns the total so far. A line whose quantity or price is not valid yet counts as zero. */
export function sumLineFormValues(lines: readonly LineFormValues[]): number {
  return sumBy(lines, line => {
    const { data } = amountSchema.safeParse(line);
    return data ? getLineAmountCents({ quantity: data.quantity, unitPriceCents: data.unitPrice }) : 0;
  });
}
