// The form that records every act of one signing: each signer and each document is entered once.
import { z } from 'zod';

import type { JournalDraft, Order } from '../../types/api';
import { FIELD_LIMITS } from '../../types/fieldLimits';
import type { CalendarDate } from '../../types/records';
import { toInstant } from '../dates';
import { toSearchText } from '../text';
import type { EntryFields } from './entryFields';
import {
  type ActFields,
  type ActFormValues,
  createActSchema,
  createSignerSchema,
  type IdDigitsMode,
  type SignerFields,
  type SignerFormValues,
  suggestActFields,
  toActFormValues,
  toSignerFormValues,
} from './entryForm';
import { type NotarizedDocument, USUAL_DOCUMENTS } from './usualDocuments';

const MAX_ACT_COUNT = FIELD_LIMITS.OrderEvent.actCount;

export interface DocumentChoice extends NotarizedDocument {
  isSelected: boolean;
}

export interface SigningFormValues {
  signers: SignerFormValues[];
  documents: DocumentChoice[];
  act: ActFormValues;
  skippedActKeys: string[];
}

export interface Signing {
  signers: SignerFields[];
  documents: NotarizedDocument[];
  act: ActFields;
  /** The getActKey of each act that was unticked in the review. */
  skippedActKeys: string[];
}

export function createSigningSchema(
  idDigitsMode: IdDigitsMode,
  today: CalendarDate,
): z.ZodType<Signing, SigningFormValues> {
  return z
    .object({
      signers: z.array(createSignerSchema(idDigitsMode)),
      documents: z
        .array(z.custom<DocumentChoice>())
        .transform(choices =>
          choices.flatMap(({ isSelected, ...document }) => (isSelected ? [document] : [])),
        )
        .refine(documents => documents.length > 0, 'Tick at least one document'),
      act: createActSchema(today),
      skippedActKeys: z.array(z.string()),
    })
    .refine(({ signers, documents }) => signers.length * documents.length <= MAX_ACT_COUNT, {
      path: ['documents'],
      error: `Record at most ${MAX_ACT_COUNT} entries at a time`,
    });
}

/** order is undefined when it was deleted, and drafts is empty before the check-in. */
export function toSigningFormValues(
  order: Order | undefined,
  drafts: readonly JournalDraft[],
  usualFeeCents: number,
  now: number,
): SigningFormValues {
  const signerNames = new Set(
    [...(order?.signerNames ?? []), ...drafts.map(draft => draft.signerName)].filter(Boolean),
  );
  const [firstDraft] = drafts;
  const act = firstDraft
    ? {
        ...firstDraft,
        performedAt: toInstant(Math.min(Date.parse(firstDraft.performedAt), now)),
        feeCents: firstDraft.feeCents || usualFeeCents,
      }
    : suggestActFields(order, usualFeeCents, now);
  return {
    signers: (signerNames.size > 0 ? [...signerNames] : ['']).map(signerName =>
      toSignerFormValues(drafts.find(draft => draft.signerName === signerName) ?? { signerName }),
    ),
    documents: USUAL_DOCUMENTS[order?.docType ?? 'general'].map(document => ({
      ...document,
      isSelected: false,
    })),
    act: toActFormValues(act),
    skippedActKeys: [],
  };
}

/** Puts choice at index, which can be one past the end, and drops any other choice with the same title and act. */
export function replaceDocumentChoice(
  choices: readonly DocumentChoice[],
  index: number,
  choice: DocumentChoice,
): DocumentChoice[] {
  return [...choices.slice(0, index), choice, ...choices.slice(index + 1)].filter(
    other =>
      other === choice ||
      toSearchText(other.docTitle) !== toSearchText(choice.docTitle) ||
      other.actType !== choice.actType,
  );
}

/** Identifies one signer's act on one document. */
export function getActKey(signerIndex: number, document: NotarizedDocument): string {
  return `${signerIndex}:${document.actType}:${document.docTitle}`;
}

/** Returns one entry for each signer and document, except the skipped acts. */
export function listSigningEntries({ signers, documents, act, skippedActKeys }: Signing): EntryFields[] {
  return signers.flatMap((signer, signerIndex) =>
    documents
      .filter(document => !skippedActKeys.includes(getActKey(signerIndex, document)))
      .map(document => ({ ...signer, ...document, ...act, photos: [] })),
  );
}
