import { createRow } from '../../src/domain/changes';
import { createId } from '../../src/domain/ids';
import type { EntryFields } from '../../src/domain/journal/entryFields';
import { amendEntry, recordEntry, recordSigning } from '../../src/store/actions/journal';
import { requireRow } from '../../src/store/actions/requireRow';
import type { PickedFile } from '../../src/services/files';
import { getEntryContent } from '../../src/store/selectors/journalContent';
import { selectOrderDrafts } from '../../src/store/selectors/journalDrafts';
import type { JournalPayload } from '../../src/types/api';
import { toLocalFile } from '../memory/blobFileService';
import { buildDraftValues, buildEntryFields } from './journalBuilders';
import type { TestDevice } from './TestDevice';

export function buildPhotoFile(content = 'photo'): PickedFile {
  return toLocalFile(new Blob([content], { type: 'image/jpeg' }), 'Deed.jpg');
}

export function addEntry(
  device: TestDevice,
  overrides: Partial<EntryFields> = {},
  photoFiles: PickedFile[] = [],
): Promise<string> {
  return device.dispatch(recordEntry(buildEntryFields(overrides), photoFiles));
}

export function readEntry(device: TestDevice, entryId: string): JournalPayload {
  return requireRow(getEntryContent(device.state.tables.journalVersions, entryId) ?? undefined, 'entry');
}

export function addAmendment(
  device: TestDevice,
  entryId: string,
  reason: string,
  changedFields: Partial<EntryFields> = {},
  photoFiles: PickedFile[] = [],
): Promise<void> {
  const initialFields = readEntry(device, entryId);
  return device.dispatch(
    amendEntry(entryId, {
      initialFields,
      fields: { ...initialFields, ...changedFields },
      reason,
      photoFiles,
    }),
  );
}

/** Returns the order id. */
export function addOrderWithDrafts(device: TestDevice, draftCount: number): string {
  const orderId = device.addCompletedOrder();
  const changes = Array.from({ length: draftCount }, () =>
    createRow('journalDrafts', createId(), buildDraftValues(orderId)),
  );
  device.account.replica.commit('Checked in', changes);
  return orderId;
}

export function recordDrafts(device: TestDevice, orderId: string, docTitles: string[]): void {
  const entries = docTitles.map(docTitle => buildEntryFields({ docTitle }));
  device.dispatch(recordSigning(orderId, selectOrderDrafts(device.state, orderId), entries));
}
