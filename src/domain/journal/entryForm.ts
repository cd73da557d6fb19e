import { z } from 'zod';

import type { ActType, IdType, Order, RequirementAnswer } from '../../types/api';
import { FIELD_LIMITS } from '../../types/fieldLimits';
import type { CalendarDate, Instant } from '../../types/records';
import { combineDateAndTime, toCalendarDate, toInstant, toTimeOfDay } from '../dates';
import { createTextSchema, moneySchema } from '../fieldSchemas';
import { formatPlainMoney } from '../money';
import { getEndTime } from '../orders/orderStatus';
import { type EntryFields, formatActTime, isIdDocument } from './entryFields';
import { formatTypedDate, optionalTypedDateSchema } from './typedDate';
import { removeUnstorableCharacters } from './versionChain';

const LIMITS = FIELD_LIMITS.JournalPayload;

export type IdDigitsMode = 'required' | 'optional' | 'omitted';

export interface SignerFormValues {
  signerName: string;
  signerAddress: string;
  idType: IdType;
  idLast4: string;
  idIssuedOn: string;
  idExpiresOn: string;
  paperReference: string;
  signature: string | null;
}

/** When and where an act took place, and its fee. The acts of one signing share these. */
export interface ActFormValues {
  date: CalendarDate;
  time: string;
  fee: string;
  address: string;
  notes: string;
}

export type SignerFields = Pick<EntryFields, keyof SignerFormValues>;
export type ActFields = Pick<EntryFields, 'performedAt' | 'feeCents' | 'address' | 'notes'>;

export interface EntryFormValues extends Pick<EntryFields, 'docTitle' | 'actType'> {
  reason: string;
  signer: SignerFormValues;
  act: ActFormValues;
}

export const documentSchema = z.object({
  docTitle: createEntryTextSchema(LIMITS.docTitle, 'Enter the document’s title'),
  actType: z.custom<ActType>(),
});

/** An amendment never demands digits that amendedFields lacks, because the ID is no longer at hand. */
export function getIdDigitsMode(
  idDigitsAllowed: RequirementAnswer,
  amendedFields?: EntryFields,
): IdDigitsMode {
  if (idDigitsAllowed === 'yes') {
    return amendedFields?.idLast4 === null ? 'optional' : 'required';
  }
  return idDigitsAllowed !== 'no' && amendedFields?.idLast4 ? 'optional' : 'omitted';
}

/** Text left in a field that the form no longer shows is neither validated nor recorded. */
export function createSignerSchema(idDigitsMode: IdDigitsMode): z.ZodType<SignerFields, SignerFormValues> {
  const visibleFieldsSchema = z
    .object({
      signerName: createEntryTextSchema(LIMITS.signerName, 'Enter the signer’s name'),
      signerAddress: createEntryTextSchema(LIMITS.signerAddress),
      idType: z.custom<IdType>(),
      idLast4: z
        .string()
        .regex(/^[!-~]{4}$/, 'Enter exactly 4 characters')
        .nullable(),
      idIssuedOn: optionalTypedDateSchema,
      idExpiresOn: optionalTypedDateSchema,
      paperReference: createEntryTextSchema(LIMITS.paperReference),
      signature: z.string().nullable(),
    })
    .refine(({ idIssuedOn, idExpiresOn }) => !idIssuedOn || !idExpiresOn || idIssuedOn <= idExpiresOn, {
      path: ['idIssuedOn'],
      error: 'This is after the ID expires',
    });
  return z
    .custom<SignerFormValues>()
    .transform((values): z.input<typeof visibleFieldsSchema> => {
      if (!isIdDocument(values.idType)) {
        return { ...values, idLast4: null, idIssuedOn: '', idExpiresOn: '' };
      }
      const digits = values.idLast4.replace(/[\s-]/g, '').toUpperCase();
      const hasDigits = idDigitsMode === 'required' || (idDigitsMode === 'optional' && digits !== '');
      return { ...values, idLast4: hasDigits ? digits : null };
    })
    .pipe(visibleFieldsSchema);
}

export function createActSchema(today: CalendarDate): z.ZodType<ActFields, ActFormValues> {
  return z
    .object({
      date: z.string().refine(date => date <= today, 'Pick today or an earlier day'),
      time: z.string(),
      fee: moneySchema,
      address: createEntryTextSchema(LIMITS.address),
      notes: createEntryTextSchema(LIMITS.notes),
    })
    .transform(({ date, time, fee, ...values }) => ({
      ...values,
      performedAt: combineDateAndTime(date, time),
      feeCents: fee,
    }));
}

/** With amendedFields, the schema is that of an amendment, which needs a reason. */
export function createEntrySchema(
  idDigitsMode: IdDigitsMode,
  today: CalendarDate,
  amendedFields?: EntryFields,
): z.ZodType<{ fields: EntryFields; reason: string }, EntryFormValues> {
  return documentSchema
    .extend({
      reason: createEntryTextSchema(LIMITS.reason, amendedFields && 'Say why you’re amending this entry'),
      signer: createSignerSchema(idDigitsMode),
      act: createActSchema(today),
    })
    .transform(({ reason, signer, act, ...document }) => {
      // The form shows whole minutes, so a time that was not edited keeps its exact instant.
      const isTimeUnchanged =
        amendedFields && formatActTime(amendedFields.performedAt) === formatActTime(act.performedAt);
      const { performedAt } = isTimeUnchanged ? amendedFields : act;
      return {
        reason,
        fields: { ...signer, ...document, ...act, performedAt, photos: amendedFields?.photos ?? [] },
      };
    });
}

export function toSignerFormValues(fields: Partial<SignerFields>): SignerFormValues {
  return {
    signerName: fields.signerName ?? '',
    signerAddress: fields.signerAddress ?? '',
    idType: fields.idType ?? 'drivers_license',
    idLast4: fields.idLast4 ?? '',
    idIssuedOn: formatTypedDate(fields.idIssuedOn ?? null),
    idExpiresOn: formatTypedDate(fields.idExpiresOn ?? null),
    paperReference: fields.paperReference ?? '',
    signature: fields.signature ?? null,
  };
}

export function toActFormValues({ performedAt, feeCents, address, notes }: ActFields): ActFormValues {
  return {
    date: toCalendarDate(performedAt),
    time: toTimeOfDay(performedAt),
    fee: formatPlainMoney(feeCents),
    address,
    notes,
  };
}

export function toEntryFormValues(fields: ActFields & Partial<EntryFields>): EntryFormValues {
  return {
    reason: '',
    signer: toSignerFormValues(fields),
    docTitle: fields.docTitle ?? '',
    actType: fields.actType ?? 'acknowledgment',
    act: toActFormValues(fields),
  };
}

/** Suggests the order's place, and its start time once the appointment is over. Until then the act is happening now. */
export function suggestActFields(order: Order | undefined, feeCents: number, now: number): ActFields {
  const isOver = order !== undefined && (getEndTime(order) ?? now) < now;
  const performedAt: Instant = (isOver && order.startsAt) || toInstant(now);
  return { performedAt, feeCents, address: order?.address ?? '', notes: '' };
}

/** Validates the text that will be hashed, so that a required field cannot end up empty. */
function createEntryTextSchema(maxLength: number, requiredMessage?: string): z.ZodType<string, string> {
  return z.string().transform(removeUnstorableCharacters).pipe(createTextSchema(maxLength, requiredMessage));
}
