import { z } from 'zod';

import type { DocumentType, Order } from '../../types/api';
import { FIELD_LIMITS } from '../../types/fieldLimits';
import type { CalendarDate, Instant } from '../../types/records';
import type { CompanyChoice } from '../companies/company';
import { combineDateAndTime, type TimeOfDay, toCalendarDate, toTimeOfDay } from '../dates';
import { createChoiceSchema, createTextSchema, moneySchema } from '../fieldSchemas';
import { formatPlainMoney } from '../money';
import { parseSignerNames } from './signerNames';

const LIMITS = FIELD_LIMITS.Order;
const DEFAULT_DURATION_MINUTES = 60;
export const DEFAULT_DUE_BACK_TIME: TimeOfDay = '17:00';

const signerNamesSchema = z
  .string()
  .transform(parseSignerNames)
  .refine(names => names.length <= LIMITS.signerNames, `List at most ${LIMITS.signerNames} signers`)
  .refine(
    names => names.every(name => name.length <= LIMITS.signerNamesItem),
    `Use at most ${LIMITS.signerNamesItem} characters for each name`,
  );

export const orderFormSchema = z
  .object({
    company: createChoiceSchema<CompanyChoice>('Choose who hired you'),
    signerNames: signerNamesSchema,
    signerPhone: createTextSchema(LIMITS.signerPhone),
    address: createTextSchema(LIMITS.address),
    date: z.string().nullable(),
    time: z.string().nullable(),
    durationMinutes: z.number(),
    fee: moneySchema,
    fileNumber: createTextSchema(LIMITS.fileNumber),
    docType: z.custom<DocumentType>(),
    dueBackDate: z.string().nullable(),
    dueBackTime: z.string().nullable(),
    notes: createTextSchema(LIMITS.notes),
  })
  .refine(values => values.time === null || values.date !== null, { path: ['date'], error: 'Pick the date' })
  .transform(({ date, time, dueBackDate, dueBackTime, fee, ...values }) => ({
    ...values,
    feeCents: fee,
    startsAt: toOptionalInstant(date, time),
    appointmentDate: time === null ? date : null,
    dueBackAt: toOptionalInstant(dueBackDate, dueBackTime ?? DEFAULT_DUE_BACK_TIME),
  }))
  .refine(
    ({ startsAt, dueBackAt }) => !startsAt || !dueBackAt || Date.parse(dueBackAt) >= Date.parse(startsAt),
    {
      path: ['dueBackDate'],
      error: 'This is before the signing',
    },
  );

export type OrderFormValues = z.input<typeof orderFormSchema>;
export type OrderInput = z.output<typeof orderFormSchema>;

/** Returns the form values for the fields that order has, with defaults for the rest. */
export function toOrderFormValues(order: Partial<Order>, company: CompanyChoice | null): OrderFormValues {
  return {
    company,
    signerNames: order.signerNames?.join(', ') ?? '',
    signerPhone: order.signerPhone ?? '',
    address: order.address ?? '',
    date: order.startsAt ? toCalendarDate(order.startsAt) : (order.appointmentDate ?? null),
    time: order.startsAt ? toTimeOfDay(order.startsAt) : null,
    durationMinutes: order.durationMinutes ?? DEFAULT_DURATION_MINUTES,
    fee: order.feeCents === undefined ? '' : formatPlainMoney(order.feeCents),
    fileNumber: order.fileNumber ?? '',
    docType: order.docType ?? 'refinance',
    dueBackDate: order.dueBackAt ? toCalendarDate(order.dueBackAt) : null,
    dueBackTime: order.dueBackAt ? toTimeOfDay(order.dueBackAt) : null,
    notes: order.notes ?? '',
  };
}

export function toOptionalInstant(date: CalendarDate | null, time: TimeOfDay | null): Instant | null {
  return date === null || time === null ? null : combineDateAndTime(date, time);
}
