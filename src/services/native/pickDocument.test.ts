import { keepLocalCopy, pick } from '@react-native-documents/picker';

import { listAllFileNames, writeCacheFile } from '../../../dev/testing/native/fakeFileSystem';
import { TEMPORARY_DIRECTORY, toFileUri } from './directories';
import { pickDocument } from './pickDocument';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

const DOCUMENT = { uri: 'content://drive/1', name: 'Loan package.pdf', type: 'application/pdf', size: null };

beforeEach(async () => {
  jest.mocked(pick).mockResolvedValue([DOCUMENT]);
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValue([{ status: 'success', localUri: await writeCacheFile('document', '%PDF') }]);
});

it('moves the local copy into the temporary directory', async () => {
  const file = await pickDocument(['pdf']);

  expect(file.uri).toContain(toFileUri(TEMPORARY_DIRECTORY));
  expect(await listAllFileNames()).toEqual(['Loan package.pdf']);
});

it('measures a document whose provider reports no size', async () => {
  expect(await pickDocument(['pdf'])).toMatchObject({ byteCount: 4 });
});

it('returns null when the user cancels', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pickDocument(['pdf'])).toBeNull();
});

it('does not report a failure as a cancellation', async () => {
  jest.mocked(pick).mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(pickDocument(['pdf'])).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

it('names an empty document', async () => {
  jest.mocked(pick).mockResolvedValue([{ ...DOCUMENT, size: 0 }]);

  await expect(pickDocument(['pdf'])).rejects.toThrow('Loan package.pdf is empty.');
});

it('names a document that cannot be copied', async () => {
  jest.mocked(keepLocalCopy).mockResolvedValue([{ status: 'error', copyError: 'offline' }]);

  await expect(pickDocument(['pdf'])).rejects.toThrow('Loan package.pdf couldn’t be read.');
});
