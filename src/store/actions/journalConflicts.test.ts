import {
  addAmendment,
  addEntry,
  addOrderWithDrafts,
  buildPhotoFile,
  readEntry,
  recordDrafts,
} from '../../../dev/testing/journalActions';
import { TestDevice } from '../../../dev/testing/TestDevice';
import { selectJournalItem, selectJournalDays } from '../selectors/journal';
import { selectRejectedEntries } from '../selectors/sync';
import { keepConflictingText } from './journalConflicts';
import { verifyEntry, verifyJournal } from './journalVerification';

let phone: TestDevice;
let tablet: TestDevice;
let entryId: string;

/** The phone syncs first, so the tablet's change is the one rejected. */
async function syncBoth() {
  await phone.sync();
  await tablet.sync();
  await phone.sync();
}

async function keepTabletText() {
  await syncBoth();
  tablet.dispatch(keepConflictingText(selectRejectedEntries(tablet.state)[0]!));
  await syncBoth();
  expect(tablet.state.sync.outbox).toEqual([]);
  expect((await phone.dispatch(verifyJournal(new AbortController().signal, () => {}))).mismatches).toEqual(
    [],
  );
}

function listReasons(device: TestDevice) {
  return selectJournalItem(device.state, entryId)?.chain.map(version => version.reason);
}

describe('two devices record the same draft', () => {
  beforeEach(async () => {
    phone = await TestDevice.create();
    const orderId = addOrderWithDrafts(phone, 2);
    tablet = await phone.addSecondDevice();
    recordDrafts(phone, orderId, ['Phone deed']);
    recordDrafts(tablet, orderId, ['Tablet deed', 'Tablet affidavit']);
    entryId = phone.listRows('journalEntries')[0]!.id;
  });

  it('stores one entry, which the second device shows as verified', async () => {
    await syncBoth();

    expect(phone.server.listRows('journalEntries')).toHaveLength(1);
    expect(readEntry(tablet, entryId).docTitle).toBe('Phone deed');
    expect((await tablet.dispatch(verifyEntry(entryId))).mismatch).toBeNull();
  });

  it('keeps the second device’s text as new entries', async () => {
    await keepTabletText();

    expect(selectJournalDays(phone.state)[0]?.items.map(item => item.content?.docTitle)).toEqual([
      'Tablet affidavit',
      'Tablet deed',
      'Phone deed',
    ]);
  });

  it('moves a held amendment and its photo to the new entry', async () => {
    await addAmendment(tablet, entryId, 'add photo', { notes: 'Witnessed' }, [buildPhotoFile()]);

    await keepTabletText();

    const photo = phone.listRows('attachments')[0]!;
    expect(readEntry(phone, photo.parentId)).toMatchObject({
      docTitle: 'Tablet deed',
      notes: 'Witnessed',
      photos: [{ attachmentId: photo.id }],
    });
    expect(phone.server.uploadedFiles.has(photo.id)).toBe(true);
    expect(readEntry(phone, entryId).version).toBe(1);
  });

  it('leaves on the first device’s entry an amendment that was written about it', async () => {
    await syncBoth();
    await addAmendment(tablet, entryId, 'wrong fee', { feeCents: 600 });

    await keepTabletText();

    expect(readEntry(phone, entryId)).toMatchObject({ docTitle: 'Phone deed', feeCents: 600 });
  });
});

describe('two devices amend the same version', () => {
  beforeEach(async () => {
    phone = await TestDevice.create();
    entryId = await addEntry(phone);
    tablet = await phone.addSecondDevice();
    await addAmendment(phone, entryId, 'typo', { docTitle: 'Grant Deed' }, [buildPhotoFile('phone')]);
    await addAmendment(tablet, entryId, 'wrong fee', { feeCents: 600 }, [buildPhotoFile('tablet')]);
  });

  it('does not read the rejected and held versions as tampering', async () => {
    await addAmendment(tablet, entryId, 'note', { notes: 'Witnessed' });

    await syncBoth();

    expect(listReasons(tablet)).toEqual([null, 'typo']);
    expect((await tablet.dispatch(verifyEntry(entryId))).mismatch).toBeNull();
  });

  it('appends the second amendment without undoing the first', async () => {
    await keepTabletText();

    expect(readEntry(phone, entryId)).toMatchObject({ version: 3, docTitle: 'Grant Deed', feeCents: 600 });
    expect(readEntry(phone, entryId).photos).toHaveLength(2);
  });

  it('appends amendments held from before and after the rejection, also after a restart', async () => {
    await addAmendment(tablet, entryId, 'note', { notes: 'Witnessed' });
    await syncBoth();
    await addAmendment(tablet, entryId, 'place', { address: '1 Main St' });
    await tablet.restart();

    await keepTabletText();

    expect(listReasons(phone)).toEqual([null, 'typo', 'wrong fee', 'note', 'place']);
    expect(readEntry(phone, entryId)).toMatchObject({
      docTitle: 'Grant Deed',
      feeCents: 600,
      notes: 'Witnessed',
      address: '1 Main St',
    });
  });
});
