import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import {Zip, ZipDeflate} from 'fflate';
import {getOrInsert, sumBy} from '../../utils/collections';

/** The fastest level, since compression runs on the JavaScript thread. */
const COMPRESSION_LEVEL = 1;

function joinChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(chunks, chunk => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Compresses text as it is appended, so that only the compressed archive is in memory. */
export class ZipWriter {
  private readonly zip = new Zip();
  private readonly streamsByFileName = new Map<string, ZipDeflate>();
  // `Zip` emits the files after the first asynchronously.
  private readonly output = new Promise<Uint8Array[]>((resolve, reject) => {
    const chunks: Uint8Array[] = [];
    this.zip.ondata = (error, chunk, isFinal) => {
      if (error) {
        reject(error);
        return;
      }
      chunks.push(chunk);
      if (isFinal) {
        resolve(chunks);
      }
    };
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

  async finishArchive(): Promise<Uint8Array> {
    for (const stream of this.streamsByFileName.values()) {
      stream.push(new Uint8Array(), true);
    }
    this.zip.end();
    return joinChunks(await this.output);
  }
}
