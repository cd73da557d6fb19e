import { getBlob } from '../../dev/memory/blobFileService';
import { MEMORY_SESSION } from '../../dev/memory/MemoryServer';
import { addExpense } from '../../dev/testing/expenses';
import { addEntry, buildPhotoFile } from '../../dev/testing/journalActions';
import { TestDevice } from '../../dev/testing/TestDevice';
import { DAY_MS } from '../domain/dates';
import { ApiError, NetworkError } from '../services/api';
import { attachFileToOrder, removeTemporaryFile } from '../store/actions/attachments';
import { deleteExpense } from '../store/actions/expenses';
import { deleteRows } from '../store/actions/rows';
import { discardRejectedEntry } from '../store/actions/sync';
import { yieldToEventLoop } from './yieldToEventLoop';

let phone: TestDevice;
beforeEach(async () => {
  phone = await TestDevice.create();
});

async function countStoredFiles() {
  await yieldToEventLoop();
  return (await phone.services.files.listFileNames(MEMORY_SESSION.ownerId)).length;
}

async function addOrderWithPhoto() {
  const orderId = phone.addOrder();
  await phone.dispatch(attachFileToOrder(buildPhotoFile(), orderId));
  return orderId;
}

async function addRejectedEntryWithPhoto() {
  await addEntry(phone, {}, [buildPhotoFile()]);
  jest
    .spyOn(phone.account.api, 'pushChangeset')
    .mockRejectedValueOnce(new ApiError(422, { code: 'invalid_record', message: '' }));
  await phone.sync();
  return phone.state.sync.outbox[0]!;
}

const deleteOrder = (orderId: string) => phone.dispatch(deleteRows('orders', [orderId], 'an order'));

describe('a stored file is removed', () => {
  it('when its rejected change is discarded, without a sync', async () => {
    const rejectedEntry = await addRejectedEntryWithPhoto();

    phone.dispatch(discardRejectedEntry(rejectedEntry));

    expect(await countStoredFiles()).toBe(0);
  });

  it('when the save that stored it fails', async () => {
    await expect(addEntry(phone, {}, [buildPhotoFile(), buildPhotoFile('')])).rejects.toThrow('is empty');

    expect(await countStoredFiles()).toBe(0);
  });

  it('when its order is deleted and Undo has expired', async () => {
    deleteOrder(await addOrderWithPhoto());
    await phone.sync();

    phone.services.clock.offsetMs = DAY_MS;
    await phone.account.fileTransfers.transferFiles();

    expect(await countStoredFiles()).toBe(0);
  });
});

describe('a stored file is kept', () => {
  it('while its rejected change is in the outbox', async () => {
    await addRejectedEntryWithPhoto();

    expect(await countStoredFiles()).toBe(1);
  });

  it('while its row is not committed yet', async () => {
    const { files } = phone.services;
    const { importFile } = files;
    jest.spyOn(files, 'importFile').mockImplementation(async (source, path) => {
      const result = await importFile(source, path);
      void phone.account.fileTransfers.transferFiles();
      await yieldToEventLoop();
      return result;
    });

    await addOrderWithPhoto();

    expect(await countStoredFiles()).toBe(1);
  });

  it('while a journal entry, an order or an expense has it', async () => {
    await addEntry(phone, {}, [buildPhotoFile()]);
    await addExpense(phone, {}, [buildPhotoFile()]);
    await phone.dispatch(attachFileToOrder(buildPhotoFile(), phone.addCompletedOrder()));
    await phone.sync();

    phone.services.clock.offsetMs = DAY_MS;
    await phone.account.fileTransfers.transferFiles();

    expect(await countStoredFiles()).toBe(3);
  });

  it('while the synced deletion of its expense can be undone', async () => {
    const expense = await addExpense(phone, {}, [buildPhotoFile()]);
    await phone.sync();

    phone.dispatch(deleteExpense(expense));
    await phone.sync();

    expect(await countStoredFiles()).toBe(1);
  });

  it('while the Undo of its order’s deletion waits in the outbox', async () => {
    const undoDeletion = deleteOrder(await addOrderWithPhoto());
    await phone.sync();
    phone.services.network.state = 'offline';
    undoDeletion();

    phone.services.clock.offsetMs = DAY_MS;
    await phone.account.fileTransfers.transferFiles();

    expect(await countStoredFiles()).toBe(1);
  });

  it('until it is uploaded, although its order is deleted', async () => {
    jest.spyOn(phone.account.api, 'uploadFile').mockRejectedValue(new NetworkError());
    deleteOrder(await addOrderWithPhoto());
    await phone.sync();

    phone.services.clock.offsetMs = DAY_MS;
    await phone.account.fileTransfers.transferFiles();

    expect(await countStoredFiles()).toBe(1);
  });
});

it('removes the picker’s copy of a file that is attached to an order', async () => {
  const file = buildPhotoFile();

  await phone.dispatch(attachFileToOrder(file, phone.addOrder()));

  expect(() => getBlob(file)).toThrow('No file');
});

it('finishes a save whose form closes while its photos are being copied', async () => {
  const photos = [buildPhotoFile('front'), buildPhotoFile('back')];

  const saving = addEntry(phone, {}, photos);
  photos.forEach(photo => phone.dispatch(removeTemporaryFile(photo)));
  await saving;

  expect(await countStoredFiles()).toBe(2);
});
