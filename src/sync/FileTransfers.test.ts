import { getBlob, toLocalFile } from '../../dev/memory/blobFileService';
import { TestDevice } from '../../dev/testing/TestDevice';
import { DAY_MS } from '../domain/dates';
import { ApiError, NetworkError } from '../services/api';
import { attachFileToOrder, checkAttachmentCached, loadAttachmentFile } from '../store/actions/attachments';
import { deleteRows } from '../store/actions/rows';

let phone: TestDevice;
beforeEach(async () => {
  phone = await TestDevice.create();
});

async function attachFile(content: BlobPart = '%PDF-1.7') {
  const file = toLocalFile(new Blob([content], { type: 'application/pdf' }), 'Loan package.pdf');
  await phone.dispatch(attachFileToOrder(file, phone.addOrder()));
  return phone.listRows('attachments')[0]!;
}

const deleteAttachment = ({ id }: { id: string }) =>
  phone.dispatch(deleteRows('attachments', [id], 'a file'));

async function syncWithFailingUploads(error: Error = new NetworkError()) {
  const upload = jest.spyOn(phone.account.api, 'uploadFile').mockRejectedValue(error);
  await phone.sync();
  upload.mockRestore();
}

it('does not upload a file before its row is accepted', async () => {
  await attachFile();

  await phone.account.fileTransfers.transferFiles();

  expect(phone.server.uploadedFiles.size).toBe(0);
});

it('delivers a file to a second device', async () => {
  const attachment = await attachFile();
  const tablet = await phone.addSecondDevice();

  const file = await tablet.dispatch(loadAttachmentFile(attachment));

  expect(await getBlob(file).text()).toBe('%PDF-1.7');
});

it('marks a failed upload', async () => {
  const attachment = await attachFile();

  await syncWithFailingUploads();

  expect(phone.state.sync.uploads).toEqual([{ attachmentId: attachment.id, status: 'retrying' }]);
});

it('keeps a file that is not uploaded through a sign-out', async () => {
  const attachment = await attachFile();
  await syncWithFailingUploads();
  await phone.account.endSession('signedOut');

  await phone.restart();
  await phone.sync();

  expect([...phone.server.uploadedFiles.keys()]).toEqual([attachment.id]);
});

it('counts a file as unsynced as soon as its row is accepted', async () => {
  await attachFile();
  jest.spyOn(phone.account.api, 'pullRecords').mockRejectedValue(new NetworkError());

  await phone.account.syncEngine.synchronize();

  expect(phone.state.sync).toMatchObject({ outbox: [], uploads: [{ status: 'waiting' }] });
});

it('stops counting a refused file once it is deleted', async () => {
  const attachment = await attachFile();
  await syncWithFailingUploads(new ApiError(422, { code: 'file_unsupported', message: '' }));
  deleteAttachment(attachment);

  await phone.sync();

  expect(phone.state.sync.uploads).toEqual([]);
});

it('retries an upload that met a deletion which was then undone', async () => {
  await attachFile();
  await syncWithFailingUploads(new ApiError(404, { code: 'not_found', message: '' }));

  await phone.sync();

  expect(phone.server.uploadedFiles.size).toBe(1);
});

it('removes the uploaded file of a deleted attachment', async () => {
  const attachment = await attachFile();
  await phone.sync();
  deleteAttachment(attachment);

  await phone.sync();

  expect(await phone.dispatch(checkAttachmentCached(attachment))).toBe(false);
});

it('uploads a file whose deletion is undone after the deletion has synced', async () => {
  const attachment = await attachFile();
  const undoDeletion = deleteAttachment(attachment);
  await phone.sync();

  undoDeletion();
  await phone.sync();

  expect([...phone.server.uploadedFiles.keys()]).toEqual([attachment.id]);
});

it('removes the only copy of a deleted attachment after 30 days', async () => {
  const attachment = await attachFile();
  deleteAttachment(attachment);
  await phone.sync();

  phone.services.clock.offsetMs = 31 * DAY_MS;
  await phone.account.fileTransfers.transferFiles();

  expect(await phone.dispatch(checkAttachmentCached(attachment))).toBe(false);
});

it('refuses a file over 50 MB', async () => {
  await expect(attachFile(new Uint8Array(50 * 2 ** 20 + 1))).rejects.toThrow('50 MB');

  expect(phone.listRows('attachments')).toEqual([]);
});
