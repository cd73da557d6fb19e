import { strFromU8, strToU8, unzipSync } from 'fflate';

import { ZipWriter } from './ZipWriter';

function createZipWriter() {
  const chunks: Uint8Array[] = [];
  const zip = new ZipWriter({
    async append(bytes) {
      chunks.push(bytes);
    },
  });
  return { zip, chunks };
}

it('writes content to the file before its entry ends', async () => {
  const { zip, chunks } = createZipWriter();

  await zip.addEntry('photo.jpg', 'none', async writeBytes => {
    await writeBytes(new Uint8Array(1_000_000));

    expect(Buffer.concat(chunks).length).toBeGreaterThan(900_000);
  });
});

it('holds more entries than the 65,535 of the original ZIP format', async () => {
  const { zip, chunks } = createZipWriter();
  for (let index = 0; index <= 65_536; index += 1) {
    await zip.addEntry(`${index}`, 'none', writeBytes => writeBytes(strToU8(`content ${index}`)));
  }

  await zip.endArchive();

  const entries = unzipSync(Buffer.concat(chunks), { filter: entry => entry.name === '65536' });
  expect(strFromU8(entries['65536']!)).toBe('content 65536');
});
