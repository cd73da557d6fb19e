import { z } from 'zod';

import type { Invoice } from '../../types/api';
import { FIELD_LIMITS } from '../../types/fieldLimits';
import { createNumberSchema } from '../fieldSchemas';

const PREFIX = 'INV-';

/** Formats as the server does: "INV-0042". */
export function formatSequenceNumber(sequenceNumber: number): string {
  return PREFIX + String(sequenceNumber).padStart(4, '0');
}

/** Returns the number that the server assigns next. */
export function getNextSequenceNumber(
  invoices: Iterable<Pick<Invoice, 'number'>>,
  minimumInvoiceNumber: number,
): number {
  let nextNumber = minimumInvoiceNumber;
  for (const { number } of invoices) {
    if (number !== null) {
      nextNumber = Math.max(nextNumber, Number(number.slice(PREFIX.length)) + 1);
    }
  }
  return nextNumber;
}

/** A typed "120" or "INV-0120" that is not below nextNumber. */
export function createSequenceNumberSchema(nextNumber: number): z.ZodType<number, string> {
  return z
    .string()
    .transform(text => text.toUpperCase().replace(PREFIX, ''))
    .pipe(createNumberSchema(1, FIELD_LIMITS.Profile.minimumInvoiceNumber))
    .refine(number => number >= nextNumber, `Numbers only go up. Enter ${nextNumber} or higher`);
}
