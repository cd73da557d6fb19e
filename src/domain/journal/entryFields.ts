import isEqual from 'fast-deep-equal';

import type { ActType, IdType, JournalPayload } from '../../types/api';
import type { CalendarDate, Instant } from '../../types/records';
import { listKeys } from '../collections';
import { formatDate, formatTime } from '../dates';
import { formatMoney } from '../money';
import { formatCount, joinDetails } from '../text';
import { formatTypedDate } from './typedDate';

/** What an entry says about a notarial act, without its position in the chain. */
export type EntryFields = Omit<JournalPayload, 'entryId' | 'version' | 'recordedAt' | 'reason'>;

export const ACT_TYPE_LABELS: Record<ActType, string> = {
  acknowledgment: 'Acknowledgment',
  jurat: 'Jurat',
  oath: 'Oath',
  copy_cert: 'Copy certification',
  other: 'Other act',
};

export const ID_TYPE_LABELS: Record<IdType, string> = {
  drivers_license: 'Driver’s license',
  state_id: 'State ID',
  passport: 'Passport',
  military_id: 'Military ID',
  other_document: 'Other ID',
  personal_knowledge: 'Personal knowledge',
  credible_witness: 'Credible witness',
};

/** How the detail screen, the history and the exports name and word each field. An absent value is ''. */
export const FIELD_FORMATS: Record<
  keyof EntryFields,
  { label: string; format(fields: EntryFields): string }
> = {
  performedAt: { label: 'Date and time', format: fields => formatActTime(fields.performedAt) },
  signerName: { label: 'Signer', format: fields => fields.signerName },
  signerAddress: { label: 'Signer’s address', format: fields => fields.signerAddress },
  actType: { label: 'Act', format: fields => ACT_TYPE_LABELS[fields.actType] },
  docTitle: { label: 'Document', format: fields => fields.docTitle },
  idType: { label: 'ID', format: fields => ID_TYPE_LABELS[fields.idType] },
  idLast4: { label: 'ID last 4', format: fields => fields.idLast4 ?? '' },
  idIssuedOn: { label: 'ID issued', format: fields => formatTypedDate(fields.idIssuedOn) },
  idExpiresOn: { label: 'ID expires', format: fields => formatTypedDate(fields.idExpiresOn) },
  feeCents: { label: 'Fee', format: fields => formatMoney(fields.feeCents) },
  address: { label: 'Place', format: fields => fields.address },
  paperReference: { label: 'Paper journal', format: fields => fields.paperReference },
  notes: { label: 'Notes', format: fields => fields.notes },
  signature: { label: 'Signature', format: fields => (fields.signature === null ? '' : 'Signed') },
  photos: {
    label: 'Photos',
    format: ({ photos }) => (photos.length === 0 ? '' : formatCount(photos.length, 'photo')),
  },
};

/** Returns false for the ways of identifying a signer that have no number or dates. */
export function isIdDocument(idType: IdType): boolean {
  return idType !== 'personal_knowledge' && idType !== 'credible_witness';
}

/** An ID is valid through its expiry date. */
export function isIdExpired(idExpiresOn: CalendarDate | null, performedOn: CalendarDate): boolean {
  return idExpiresOn !== null && idExpiresOn < performedOn;
}

/** Formats as "Driver’s license · ending 4821 · exp. 08/14/2029". */
export function describeId(
  fields: Pick<EntryFields, 'idType' | 'idLast4' | 'idIssuedOn' | 'idExpiresOn'>,
): string {
  return joinDetails(
    ID_TYPE_LABELS[fields.idType],
    fields.idLast4 && `ending\u00a0${fields.idLast4}`,
    fields.idIssuedOn && `issued\u00a0${formatTypedDate(fields.idIssuedOn)}`,
    fields.idExpiresOn && `exp.\u00a0${formatTypedDate(fields.idExpiresOn)}`,
  );
}

/** Formats as "Jan 12, 2027 · 1:15 PM". */
export function formatActTime(instant: Instant): string {
  return joinDetails(formatDate(instant), formatTime(instant));
}

/** seq is null until the server has numbered the entry. */
export function formatEntryNumber(seq: number | null): string {
  return seq === null ? 'Number pending' : `Entry ${seq}`;
}

export function formatEntryCount(count: number): string {
  return formatCount(count, 'entry', 'entries');
}

export function listChangedFields(before: EntryFields, after: EntryFields): (keyof EntryFields)[] {
  return listKeys(FIELD_FORMATS).filter(field => !isEqual(before[field], after[field]));
}
