import { randomBytes } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { viewDocument } from '@react-native-documents/viewer';

import { fakeFileSystem, listAllFileNames, writeCacheFile } from '../../../dev/testing/native/fakeFileSystem';
import { NetworkError } from '../api';
import { fileService } from './fileService';

jest.mock('@react-native-documents/viewer', () => ({
  errorCodes: { UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE' },
  isErrorWithCode: error => 'code' in error,
  viewDocument: jest.fn(),
}));

const PATH = 'owner/attachment.pdf';

async function importContent(content, name = 'Loan package.pdf') {
  return fileService.importFile(
    { uri: await writeCacheFile(name, content), name, mimeType: 'application/pdf' },
    PATH,
  );
}

function readUri(uri) {
  return readFileSync(fileURLToPath(uri), 'utf8');
}

/** Downloads through a library call that writes the content and then ends as finishDownload does. */
function downloadContent(finishDownload) {
  fakeFileSystem.downloadFile.mockImplementation(options => {
    writeFileSync(options.toFile, 'downloaded');
    return { promise: finishDownload(options) };
  });
  return fileService.downloadFile('https://inkroute.test/files/1', {}, PATH);
}

describe('stored files', () => {
  it('returns the size and the hash of an imported file', async () => {
    expect(await importContent('abc')).toEqual({
      byteCount: 3,
      sha256: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    });
  });

  it('imports from a URI with escaped characters', async () => {
    await importContent('abc', 'Order #12 100% Peña.pdf');

    expect(readUri(await fileService.getUri(PATH))).toBe('abc');
  });

  it('reads a large file in chunks that add up to its content', async () => {
    const content = randomBytes(600_000);
    await importContent(content);
    const chunks = [];

    await fileService.readChunks(PATH, async chunk => chunks.push(chunk));

    expect(chunks.length).toBeGreaterThan(1);
    expect(Buffer.concat(chunks).equals(content)).toBe(true);
  });

  it('lists no files in a missing directory', async () => {
    expect(await fileService.listFileNames('owner')).toEqual([]);
  });

  it('ignores the removal of a missing file', async () => {
    await expect(fileService.removeFile(PATH)).resolves.toBeUndefined();
  });

  it('tells the user when no app can open a file', async () => {
    jest.mocked(viewDocument).mockRejectedValueOnce({ code: 'UNABLE_TO_OPEN_FILE_TYPE' });

    const result = fileService.openInViewer({
      uri: 'file:///a',
      name: 'Order.eml',
      mimeType: 'message/rfc822',
    });

    await expect(result).rejects.toThrow('This phone has no app that can open Order.eml.');
  });
});

describe('downloads', () => {
  it('stores a complete download', async () => {
    await downloadContent(async () => ({ statusCode: 200 }));

    expect(readUri(await fileService.getUri(PATH))).toBe('downloaded');
  });

  it('succeeds when another download has stored the file first', async () => {
    await downloadContent(async () => ({ statusCode: 200 }));

    await downloadContent(async () => ({ statusCode: 200 }));

    expect(await listAllFileNames()).toEqual(['attachment.pdf']);
  });

  it('leaves no file when the connection drops', async () => {
    await expect(downloadContent(() => Promise.reject(new Error('reset')))).rejects.toThrow(NetworkError);

    expect(await listAllFileNames()).toEqual([]);
  });

  it('rejects when iOS suspends a resumable download', async () => {
    const result = downloadContent(options => new Promise(() => options.resumable()));

    await expect(result).rejects.toThrow(NetworkError);
  });

  it.each([
    ['the server', 401, '{"code":"account_deleted","message":"deleted"}', 'account_deleted'],
    ['a proxy', 502, '<html>Bad gateway</html>', 'internal'],
  ])('rejects with the error reply of %s', async (_sender, statusCode, body, expectedCode) => {
    const result = downloadContent(async () => ({ statusCode, body }));

    await expect(result).rejects.toMatchObject({ status: statusCode, body: { code: expectedCode } });
    expect(await listAllFileNames()).toEqual([]);
  });
});

describe('temporary files', () => {
  it('writes the appended chunks in order', async () => {
    const writer = await fileService.createTemporaryFile('Report #1.csv', 'text/csv');

    await writer.append(Buffer.from('a'));
    await writer.append(Buffer.from('bc'));

    expect(readUri((await writer.close()).uri)).toBe('abc');
  });

  it.each([
    ['path separators', '../A/B Title.csv', '..-A-B Title.csv'],
    ['more than 255 bytes', `${'🏠'.repeat(100)}.csv`, `${'🏠'.repeat(59)}.csv`],
  ])('accepts a name with %s', async (_description, name, expectedName) => {
    await fileService.createTemporaryFile(name, 'text/csv');

    expect(await listAllFileNames()).toEqual([expectedName]);
  });

  it('removes one temporary file and keeps the others', async () => {
    const writer = await fileService.createTemporaryFile('Photo 1.jpg', 'image/jpeg');
    await fileService.createTemporaryFile('Photo 2.jpg', 'image/jpeg');

    await fileService.removeTemporaryFile(await writer.close());

    expect(await listAllFileNames()).toEqual(['Photo 2.jpg']);
  });

  it('clears temporary files and keeps stored ones', async () => {
    const writer = await fileService.createTemporaryFile('Export.zip', 'application/zip');
    await fileService.importFile(await writer.close(), PATH);

    await fileService.clearTemporaryFiles();

    expect(await listAllFileNames()).toEqual(['attachment.pdf']);
  });
});
