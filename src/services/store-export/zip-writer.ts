import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import {Zip, ZipDeflate} from 'fflate';
import {getOrInsert, sumBy} from '../../utils/collections';

/** Compression runs on the JavaScript thread, and higher levels gain little on CSV. */
const COMPRESSION_LEVEL = 1;

/** Compresses text as it is appended, so that only the compressed archive is in memory. */
export class ZipWriter {
  private readonly chunks: Uint8Array[] = [];
  private readonly streamsByFileName = new Map<string, ZipDeflate>();
  private readonly zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    this.chunks.push(chunk);
  });

  /** Creates the file on the first call for `fileName`. Files may be appended to in any order. */
  appendText(fileName: string, text: string): void {
    const stream = getOrInsert(this.streamsByFileName, fileName, () => {
      const newStream = new ZipDeflate(fileName, {level: COMPRESSION_LEVEL});
      this.zip.add(newStream);
      return newStream;
    });
    stream.push(utf8fromStringLoose(text));
  }

  finishArchive(): Uint8Array {
    for (const stream of this.streamsByFileName.values()) {
      stream.push(new Uint8Array(), true);
    }
    this.zip.end();

    const archive = new Uint8Array(sumBy(this.chunks, chunk => chunk.length));
    let offset = 0;
    for (const chunk of this.chunks) {
      archive.set(chunk, offset);
      offset += chunk.length;
    }
    return archive;
  }
}
