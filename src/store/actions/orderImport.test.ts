import { getBlob, toLocalFile } from '../../../dev/memory/blobFileService';
import { BLANK_EXTRACTION } from '../../../dev/testing/extraction';
import { buildOrderInput } from '../../../dev/testing/rowBuilders';
import { TestDevice } from '../../../dev/testing/TestDevice';
import { readConfirmation, saveImportedOrder } from './orderImport';

const { signal } = new AbortController();

function buildPdf(content = '%PDF-1.4') {
  return toLocalFile(new Blob([content], { type: 'application/pdf' }), 'confirmation.pdf');
}

describe('readConfirmation', () => {
  it('saves nothing', async () => {
    const device = await TestDevice.create();

    const fields = await device.dispatch(readConfirmation({ text: 'A confirmation' }, signal));

    expect(fields).toEqual(device.services.replies.extraction);
    expect(device.state.sync.outbox).toEqual([]);
  });

  it('refuses a confirmation without any field', async () => {
    const device = await TestDevice.create();
    device.services.replies.extraction = BLANK_EXTRACTION;

    await expect(device.dispatch(readConfirmation({ text: 'Lunch?' }, signal))).rejects.toThrow(
      'no signing details',
    );
  });

  it('refuses an oversized file before it is sent', async () => {
    const device = await TestDevice.create();
    device.services.network.state = 'offline';
    const file = { ...buildPdf(), byteCount: 51 * 1024 * 1024 };

    await expect(device.dispatch(readConfirmation({ file }, signal))).rejects.toThrow('50 MB');
  });
});

describe('saveImportedOrder', () => {
  it('numbers the second pasted confirmation of an order', async () => {
    const device = await TestDevice.create();
    const orderId = await device.dispatch(saveImportedOrder(buildOrderInput(), { text: 'Fee: $140' }));

    await device.dispatch(
      saveImportedOrder(buildOrderInput(), { text: 'Fee: $160' }, device.getRow('orders', orderId)),
    );

    expect(device.listRows('attachments').map(row => row.fileName)).toEqual([
      'Confirmation.txt',
      'Confirmation 2.txt',
    ]);
  });

  it('saves the company, the order and its source in one changeset', async () => {
    const device = await TestDevice.create();

    const orderId = await device.dispatch(saveImportedOrder(buildOrderInput(), { file: buildPdf() }));

    expect(
      device.state.sync.outbox.map(({ changeset }) => changeset.changes.map(change => change.type)),
    ).toEqual([['companies', 'orders', 'orderEvents', 'attachments']]);
    expect(device.getRow('orders', orderId)).toMatchObject({ status: 'scheduled', source: 'pdf' });
    expect(device.listRows('attachments')).toMatchObject([
      { parentId: orderId, fileName: 'confirmation.pdf' },
    ]);
  });

  it('uploads pasted text as a text file', async () => {
    const device = await TestDevice.create();

    await device.dispatch(saveImportedOrder(buildOrderInput(), { text: 'Signer: José Peña' }));
    await device.sync();

    const uploadedTexts = [...device.server.uploadedFiles.values()].map(file => getBlob(file).text());
    expect(await Promise.all(uploadedTexts)).toEqual(['Signer: José Peña']);
  });

  it('updates an existing order and attaches the confirmation to it', async () => {
    const device = await TestDevice.create();
    const order = device.getRow('orders', device.addOrder());

    await device.dispatch(
      saveImportedOrder(buildOrderInput({ feeCents: 17500 }), { file: buildPdf() }, order),
    );

    expect(device.listRows('orders')).toMatchObject([{ id: order.id, feeCents: 17500, source: 'manual' }]);
    expect(device.listRows('attachments')).toMatchObject([{ parentId: order.id }]);
  });

  it('saves no order when the source cannot be stored', async () => {
    const device = await TestDevice.create();

    await expect(
      device.dispatch(saveImportedOrder(buildOrderInput(), { file: buildPdf('') })),
    ).rejects.toThrow('is empty');

    expect(device.state.sync.outbox).toEqual([]);
  });
});
