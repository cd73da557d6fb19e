import { concatBytes } from '@noble/hashes/utils.js';
import { Zip, ZipDeflate } from 'fflate';

import type { FileWriter } from '../../services/files';

/** Output collects up to this size, because each append is a call into native code. */
const BUFFER_BYTE_COUNT = 64 * 1024;

/** Even uncompressed content is a deflate stream: streaming readers reject a stored entry whose size follows it. */
const DEFLATE_LEVELS = { none: 0, fast: 1 } as const;

type ContentWriter = (writeBytes: (bytes: Uint8Array) => Promise<void>) => Promise<void>;

/** Streams a ZIP archive to a file, one entry at a time. fflate switches to ZIP64 past 4 GB or 65,535 entries. */
export class ZipWriter {
  /** The size of the archive so far. */
  byteCount = 0;
  private writtenByteCount = 0;
  private readonly bufferedChunks: Uint8Array[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    this.bufferedChunks.push(chunk);
    this.byteCount += chunk.length;
  });

  constructor(private readonly file: Pick<FileWriter, 'append'>) {}

  async addEntry(
    path: string,
    compression: keyof typeof DEFLATE_LEVELS,
    writeContent: ContentWriter,
  ): Promise<void> {
    const entry = new ZipDeflate(path, { level: DEFLATE_LEVELS[compression] });
    this.zip.add(entry);
    await writeContent(async bytes => {
      entry.push(bytes);
      if (this.byteCount - this.writtenByteCount >= BUFFER_BYTE_COUNT) {
        await this.flushBuffer();
      }
    });
    entry.push(new Uint8Array(0), true);
  }

  /** Writes the central directory. The caller closes the file. */
  endArchive(): Promise<void> {
    this.zip.end();
    return this.flushBuffer();
  }

  private flushBuffer(): Promise<void> {
    this.writtenByteCount = this.byteCount;
    return this.file.append(concatBytes(...this.bufferedChunks.splice(0)));
  }
}
