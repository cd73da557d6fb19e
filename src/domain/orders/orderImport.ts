import { z } from 'zod';

import type { ExtractedFields, Order, OrderSource } from '../../types/api';
import { type CompanyChoice, findCompanyByName } from '../companies/company';
import { toCalendarDate, toTimeOfDay } from '../dates';
import { createTextSchema } from '../fieldSchemas';
import { formatPlainMoney } from '../money';
import type { OrderFormValues } from './orderForm';

/** The `text` part of POST /ai/extract, whose inline schema is not in FIELD_LIMITS. */
const MAX_PASTED_TEXT_LENGTH = 100_000;

export const pastedTextSchema = z.object({
  text: createTextSchema(MAX_PASTED_TEXT_LENGTH, 'Paste the confirmation first'),
});

/**
 * Returns the form values that a confirmation states, and no key for one that it leaves out.
 * existingOrder is the order that the confirmation updates, if any.
 */
export function toImportedValues(
  fields: ExtractedFields,
  companies: readonly CompanyChoice[],
  existingOrder?: Pick<Order, 'startsAt'>,
): Partial<OrderFormValues> {
  const { companyName, fileNumber, signerNames, signerPhone, address, feeCents, docType, dueBackAt } = fields;
  return {
    ...(companyName && {
      company: findCompanyByName(companies, companyName) ?? { id: null, name: companyName },
    }),
    ...(signerNames.length > 0 && { signerNames: signerNames.join(', ') }),
    ...(signerPhone && { signerPhone }),
    ...(address && { address }),
    ...toAppointmentValues(fields, existingOrder),
    ...(feeCents !== null && { fee: formatPlainMoney(feeCents) }),
    ...(fileNumber && { fileNumber }),
    ...(docType && { docType }),
    ...(dueBackAt && { dueBackDate: toCalendarDate(dueBackAt), dueBackTime: toTimeOfDay(dueBackAt) }),
  };
}

export function hasExtractedFields(fields: ExtractedFields): boolean {
  return Object.keys(toImportedValues(fields, [])).length > 0;
}

/** The document picker offers only PDFs and saved emails, and reports no reliable type for an email. */
export function getFileSource(mimeType: string): OrderSource {
  if (mimeType === 'application/pdf') {
    return 'pdf';
  }
  return mimeType.startsWith('image/') ? 'image' : 'email';
}

/** A day without a time keeps the time of existingOrder on the same day, and clears it on another day. */
function toAppointmentValues(
  { startsAt, appointmentDate }: ExtractedFields,
  existingOrder?: Pick<Order, 'startsAt'>,
): Partial<OrderFormValues> {
  if (startsAt) {
    return { date: toCalendarDate(startsAt), time: toTimeOfDay(startsAt) };
  }
  const isSameDay = existingOrder?.startsAt && toCalendarDate(existingOrder.startsAt) === appointmentDate;
  return appointmentDate && !isSameDay ? { date: appointmentDate, time: null } : {};
}
