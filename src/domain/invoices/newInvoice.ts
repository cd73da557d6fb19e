import type { Company, InvoiceLine } from '../../types/api';
import type { CalendarDate, RowValues } from '../../types/records';
import { isPrivateClient } from '../companies/company';
import { toCalendarDate, toInstant } from '../dates';
import { DOCUMENT_TYPE_LABELS, ORDER_FEE_LABELS } from '../orders/orderLabels';
import { getServiceDate } from '../orders/orderStatus';
import type { Charge } from '../orders/orderSummary';

/** The line copies the signers, file number and date, so that it stays whole when its order is deleted. */
export function buildChargeLine({
  id,
  order,
  fee,
  amountCents,
}: Charge): InvoiceLine & { serviceDate: CalendarDate } {
  const signingDescription =
    order.docType === 'general' ? 'Notary services' : `${DOCUMENT_TYPE_LABELS[order.docType]} signing`;
  return {
    description: fee ? ORDER_FEE_LABELS[fee.kind] : signingDescription,
    quantity: 1,
    unitPriceCents: amountCents,
    orderId: order.id,
    chargeId: id,
    serviceDate: fee ? fee.serviceDate : getServiceDate(order),
    signerNames: order.signerNames,
    fileNumber: order.fileNumber,
  };
}

/** Returns an invoice dated today on the company's terms. A portal company's starts as sent: it needs no email. */
export function buildInvoiceValues(
  company: Company,
  lines: InvoiceLine[],
  now: number,
): RowValues<'invoices'> {
  return {
    companyId: company.id,
    issueDate: toCalendarDate(now),
    termsDays: company.termsDays,
    lines,
    notes: '',
    recipientName: isPrivateClient(company) ? (lines[0]?.signerNames[0] ?? '') : '',
    recipientEmail: '',
    sentAt: company.billingMethod === 'portal' ? toInstant(now) : null,
    voidedAt: null,
    writeOffCents: 0,
    writeOffReason: '',
  };
}
