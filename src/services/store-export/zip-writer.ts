import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import {concatBytes} from '@noble/hashes/utils.js';
import {Zip, ZipDeflate, type ZipInputFile} from 'fflate';
import type {Share, TemporaryFile} from '../../devices/share';

/** The fastest level, since compression runs on the JavaScript thread. */
const COMPRESSION_LEVEL = 1;
/** A 64 kB hash table for each entry, where the default takes 2 MB. */
const MEMORY_LEVEL = 3;
/** The size of one read from or write to a file. */
const BLOCK_BYTES = 64 * 1024;

/** Collects the output of an fflate stream, and appends it to `file` in blocks. */
class BufferedOutput {
  writtenByteCount = 0;
  private chunks: Uint8Array[] = [];
  private bufferedByteCount = 0;

  constructor(
    stream: Zip | ZipDeflate,
    readonly file: TemporaryFile,
  ) {
    stream.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      this.chunks.push(chunk);
      this.bufferedByteCount += chunk.length;
    };
  }

  async flushBuffer(): Promise<void> {
    const bytes = concatBytes(...this.chunks);
    this.chunks = [];
    this.bufferedByteCount = 0;
    await this.file.appendBytes(bytes);
    this.writtenByteCount += bytes.length;
  }

  async flushBufferIfFull(): Promise<void> {
    if (this.bufferedByteCount >= BLOCK_BYTES) {
      await this.flushBuffer();
    }
  }
}

interface Entry {
  compressor: ZipDeflate;
  spool: BufferedOutput;
}

/**
 * Writes a ZIP archive in constant memory. Entries may be appended to in any
 * order, but must be contiguous in the archive, so each is compressed into a
 * spool file of its own and copied at the end.
 */
export class ZipWriter {
  private readonly entriesByFileName = new Map<string, Entry>();

  /** `afterStep` is awaited after each bounded piece of work, to yield or to abort by rejecting. */
  constructor(
    private readonly share: Share,
    private readonly afterStep: () => Promise<void>,
  ) {}

  /** Creates the entry on the first call for `fileName`. */
  async appendText(fileName: string, text: string): Promise<void> {
    const {compressor, spool} =
      this.entriesByFileName.get(fileName) ?? (await this.addEntry(fileName));
    compressor.push(utf8fromStringLoose(text));
    await spool.flushBufferIfFull();
    await this.afterStep();
  }

  async writeArchive(archiveFile: TemporaryFile): Promise<void> {
    const zip = new Zip();
    const output = new BufferedOutput(zip, archiveFile);
    for (const {compressor, spool} of this.entriesByFileName.values()) {
      compressor.push(new Uint8Array(), true);
      await spool.flushBuffer();
      const {filename, compression, flag, size, crc} = compressor;
      const input: ZipInputFile = {filename, compression, flag, size, crc};
      // This sets `input.ondata`, which takes the entry's compressed bytes.
      zip.add(input);
      const length = spool.writtenByteCount;
      for (let start = 0; start < length; start += BLOCK_BYTES) {
        const end = Math.min(start + BLOCK_BYTES, length);
        const block = await spool.file.readBytes(start, end - start);
        input.ondata?.(null, block, end === length);
        await output.flushBufferIfFull();
        await this.afterStep();
      }
    }
    zip.end();
    await output.flushBuffer();
  }

  async removeSpoolFiles(): Promise<void> {
    for (const {spool} of this.entriesByFileName.values()) {
      await spool.file.removeFile();
    }
  }

  private async addEntry(fileName: string): Promise<Entry> {
    const compressor = new ZipDeflate(fileName, {
      level: COMPRESSION_LEVEL,
      mem: MEMORY_LEVEL,
    });
    const spoolFile = await this.share.createTemporaryFile({
      fileName: `${fileName}.deflate`,
      mimeType: 'application/octet-stream',
    });
    const entry = {
      compressor,
      spool: new BufferedOutput(compressor, spoolFile),
    };
    this.entriesByFileName.set(fileName, entry);
    return entry;
  }
}
