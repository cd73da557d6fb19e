import { z } from 'zod';

import type { JournalPayload } from '../../types/api';
import { ACT_TYPE_LABELS, ID_TYPE_LABELS } from './entryFields';

type ValueCheck = (value: unknown) => boolean;

const INSTANT_PATTERN = z.regexes.datetime({ offset: true });

const isText = (value: unknown): value is string => typeof value === 'string';
const isOptionalText: ValueCheck = value => value === null || isText(value);
const isInstant: ValueCheck = value => isTimeText(value, INSTANT_PATTERN);
const isOptionalDate: ValueCheck = value => value === null || isTimeText(value, z.regexes.date);

/** Plain checks, because a zod schema is too slow to run on every entry of a large journal. */
const FIELD_CHECKS = Object.entries({
  entryId: isText,
  version: Number.isSafeInteger,
  recordedAt: isInstant,
  reason: isOptionalText,
  performedAt: isInstant,
  actType: value => isText(value) && Object.hasOwn(ACT_TYPE_LABELS, value),
  signerName: isText,
  signerAddress: isText,
  idType: value => isText(value) && Object.hasOwn(ID_TYPE_LABELS, value),
  idLast4: isOptionalText,
  idIssuedOn: isOptionalDate,
  idExpiresOn: isOptionalDate,
  docTitle: isText,
  feeCents: Number.isSafeInteger,
  address: isText,
  notes: isText,
  paperReference: isText,
  signature: isOptionalText,
  photos: value =>
    Array.isArray(value) &&
    value.every((photo: unknown) => isObject(photo) && isText(photo.attachmentId) && isText(photo.sha256)),
} satisfies Record<keyof JournalPayload, ValueCheck>).map(([field, isValid]) => ({ field, isValid }));

/** Returns null when payload was altered into anything that screens, reports or exports could not format. */
export function parsePayload(payload: string): JournalPayload | null {
  try {
    const content: unknown = JSON.parse(payload);
    return isJournalPayload(content) ? content : null;
  } catch {
    return null;
  }
}

function isJournalPayload(content: unknown): content is JournalPayload {
  return isObject(content) && FIELD_CHECKS.every(({ field, isValid }) => isValid(content[field]));
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** The bounds keep the year at four digits in every zone. */
function isTimeText(value: unknown, pattern: RegExp): boolean {
  return isText(value) && value > '1000' && value < '9999' && pattern.test(value);
}
