import { addEntry, buildPhotoFile, recordDrafts } from '../../../dev/testing/journalActions';
import { TestDevice } from '../../../dev/testing/TestDevice';
import { VERIFICATION_BATCH_SIZE, verifyEntry, verifyJournal } from './journalVerification';

const { signal } = new AbortController();

let phone: TestDevice;
beforeEach(async () => {
  phone = await TestDevice.create();
});

describe('one entry', () => {
  it('is verified offline, on the phone alone', async () => {
    const entryId = await addEntry(phone, {}, [buildPhotoFile()]);
    const tablet = await phone.addSecondDevice();
    tablet.services.network.state = 'offline';

    expect(await tablet.dispatch(verifyEntry(entryId))).toEqual({ mismatch: null, isServerCompared: false });
  });

  it('is a mismatch when the stored photo was replaced', async () => {
    const entryId = await addEntry(phone, {}, [buildPhotoFile()]);
    const tablet = await phone.addSecondDevice();

    phone.server.uploadedFiles.set(phone.listRows('attachments')[0]!.id, buildPhotoFile('another photo'));

    expect((await tablet.dispatch(verifyEntry(entryId))).mismatch).toBe('alteredPhoto');
  });

  it('leaves no copy of a photo behind', async () => {
    await phone.dispatch(verifyEntry(await addEntry(phone, {}, [buildPhotoFile()])));

    expect(await phone.services.files.listFileNames(phone.account.session.ownerId)).toHaveLength(1);
  });
});

describe('the whole journal', () => {
  const entryCount = VERIFICATION_BATCH_SIZE + 1;
  beforeEach(async () => {
    recordDrafts(phone, phone.addOrder(), Array(entryCount).fill('Deed'));
    await phone.sync();
  });

  it('is checked with progress after each batch', async () => {
    const onProgress = jest.fn();

    const result = await phone.dispatch(verifyJournal(signal, onProgress));

    expect(result).toEqual({ entryCount, mismatches: [], missingNumbers: [], isServerCompared: true });
    expect(onProgress.mock.calls.flat()).toMatchObject([
      { phase: 'fetching' },
      { phase: 'checking', processedCount: VERIFICATION_BATCH_SIZE },
      { phase: 'checking', processedCount: entryCount },
    ]);
  });

  it('reports an entry that the server renumbered, and the number it left', async () => {
    const entry = phone.server.listRows('journalEntries')[1]!;
    entry.seq = entryCount + 1;

    expect(await phone.dispatch(verifyJournal(signal, () => {}))).toMatchObject({
      mismatches: [{ entryId: entry.id, mismatch: 'renumbered' }],
      missingNumbers: [{ first: 2, last: 2 }],
    });
  });

  it('says offline that the server was not compared', async () => {
    phone.services.network.state = 'offline';

    expect(await phone.dispatch(verifyJournal(signal, () => {}))).toMatchObject({
      mismatches: [],
      isServerCompared: false,
    });
  });

  it('stops when it is cancelled', async () => {
    const controller = new AbortController();

    await expect(
      phone.dispatch(verifyJournal(controller.signal, () => controller.abort())),
    ).rejects.toThrow();
  });
});
