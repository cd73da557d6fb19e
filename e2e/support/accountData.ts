// Arranges and inspects the data that export, sign-out and deletion act on.
import { createHash } from 'node:crypto';

import type { TestLogin } from '../../dev/demo/testLogin';
import { toLocalFile } from '../../dev/memory/blobFileService';
import { createRow } from '../../src/domain/changes';
import { createId } from '../../src/domain/ids';
import { buildVersionValues, GENESIS_HASH } from '../../src/domain/journal/versionChain';
import type { JournalPayload } from '../../src/types/api';
import type { Phone } from './Phone';

/** A PNG of one pixel. */
export const PHOTO_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

export function computeSha256(content: string | Buffer) {
  return createHash('sha256').update(content).digest('hex');
}

/** Adds a journal entry with an uploaded photo. Its second version corrects the signer to "José Muñoz". */
export async function addAmendedEntryWithPhoto(account: TestLogin, performedAt = '2026-03-05T18:00:00.000Z') {
  const [entryId, attachmentId] = [createId(), createId()];
  const sha256 = computeSha256(PHOTO_BYTES);
  const photo = toLocalFile(new Blob([PHOTO_BYTES], { type: 'image/png' }), 'Deed.png');
  const content: JournalPayload = {
    entryId,
    version: 1,
    recordedAt: performedAt,
    reason: null,
    performedAt,
    actType: 'jurat',
    signerName: 'Jose Munos',
    signerAddress: '',
    idType: 'passport',
    idLast4: null,
    idIssuedOn: null,
    idExpiresOn: null,
    docTitle: 'Deed & "Rider"',
    feeCents: 1000,
    address: '',
    notes: 'First line\nSecond line',
    paperReference: '',
    signature: null,
    photos: [{ attachmentId, sha256 }],
  };
  const firstVersion = buildVersionValues(content, GENESIS_HASH);
  const amendment = { ...content, version: 2, reason: 'typo', signerName: 'José Muñoz' };
  await account.pushChanges(
    [
      createRow('journalEntries', entryId, { orderId: null }),
      createRow('journalVersions', createId(), firstVersion),
      createRow('attachments', attachmentId, {
        parentType: 'journal',
        parentId: entryId,
        fileName: photo.name,
        mimeType: photo.mimeType,
        byteCount: photo.byteCount,
        sha256,
      }),
    ],
    [createRow('journalVersions', createId(), buildVersionValues(amendment, firstVersion.hash))],
  );
  await account.api.uploadFile(attachmentId, photo);
}

/** Returns the key of everything that the device has stored: the session, records, pending changes and files. */
export async function listStoredKeys({ page }: Phone) {
  return page.evaluate(async () => {
    const keys: unknown[] = Object.keys(localStorage);
    for (const { name } of await indexedDB.databases()) {
      const openRequest = indexedDB.open(name!);
      await new Promise(resolve => openRequest.addEventListener('success', resolve));
      const database = openRequest.result;
      for (const storeName of database.objectStoreNames) {
        const keysRequest = database.transaction(storeName).objectStore(storeName).getAllKeys();
        await new Promise(resolve => keysRequest.addEventListener('success', resolve));
        keys.push(...keysRequest.result);
      }
      database.close();
    }
    return keys;
  });
}
