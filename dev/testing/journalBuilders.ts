// Valid journal values with defaults, so that a test states only the values it is about.
import type { EntryFields } from '../../src/domain/journal/entryFields';
import type { RowValues } from '../../src/types/records';

/** A $10 acknowledgment at 9 AM on January 5, 2026 in Los Angeles. */
export function buildEntryFields(overrides: Partial<EntryFields> = {}): EntryFields {
  return {
    performedAt: '2026-01-05T17:00:00.000Z',
    actType: 'acknowledgment',
    signerName: 'Mei Lin',
    signerAddress: '',
    idType: 'drivers_license',
    idLast4: null,
    idIssuedOn: null,
    idExpiresOn: null,
    docTitle: 'Warranty Deed',
    feeCents: 1000,
    address: '900 Pecan St, Austin',
    notes: '',
    paperReference: '',
    signature: null,
    photos: [],
    ...overrides,
  };
}

/** A draft as a check-in leaves it: without a document. */
export function buildDraftValues(
  orderId: string,
  overrides: Partial<RowValues<'journalDrafts'>> = {},
): RowValues<'journalDrafts'> {
  const { paperReference, signature, photos, ...values } = buildEntryFields({
    signerName: 'Ada Okafor',
    docTitle: '',
    feeCents: 0,
  });
  return { ...values, orderId, ...overrides };
}
