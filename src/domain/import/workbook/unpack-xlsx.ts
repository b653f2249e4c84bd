import {Unzip, UnzipInflate, unzipSync, zipSync} from 'fflate';
import {IMPORT_LIMITS, MEGABYTE} from '../../../models/import.model';
import {AppError} from '../../../utils/app-error';
import {sumBy} from '../../../utils/collections';

/** Deflate expands at most about 1,000 times, so one chunk yields at most 4 MB. */
const CHUNK_BYTES = 4096;
const XML_PART = /\.(?:xml|rels|vml)$/i;

function readDeclaredSizes(bytes: Uint8Array): Map<string, number> {
  const sizes = new Map<string, number>();
  unzipSync(bytes, {
    filter({name, originalSize}) {
      sizes.set(name, originalSize);
      return false;
    },
  });
  return sizes;
}

function inflateXmlParts(bytes: Uint8Array, sizes: Map<string, number>) {
  const parts = new Map<string, Uint8Array>();
  const unzip = new Unzip(file => {
    if (!XML_PART.test(file.name) || parts.has(file.name)) {
      return;
    }
    const content = new Uint8Array(sizes.get(file.name) ?? 0);
    let offset = 0;
    file.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      // Throws a RangeError as soon as a part exceeds its declared size.
      content.set(chunk, offset);
      offset += chunk.length;
      parts.set(file.name, content.subarray(0, offset));
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    const end = start + CHUNK_BYTES;
    unzip.push(bytes.subarray(start, end), end >= bytes.length);
  }
  return parts;
}

/**
 * Returns the workbook's XML parts as an uncompressed archive. SheetJS inflates
 * with no bound on time or memory, so it is never given compressed data.
 */
export function unpackXlsx(bytes: Uint8Array): Uint8Array {
  const sizes = readDeclaredSizes(bytes);
  const unpackedBytes = sumBy([...sizes.values()], size => size);
  if (unpackedBytes > IMPORT_LIMITS.unpackedBytes) {
    throw new AppError(
      'importUnpacksTooLarge',
      `unpackedBytes=${unpackedBytes} exceeds ${IMPORT_LIMITS.unpackedBytes}`,
      {maxMegabytes: IMPORT_LIMITS.unpackedBytes / MEGABYTE},
    );
  }
  if (![...sizes.keys()].some(name => /workbook\d*\.xml$/i.test(name))) {
    throw new AppError('importFileUnsupported', 'The archive has no workbook');
  }
  const parts = inflateXmlParts(bytes, sizes);
  for (const [name, size] of sizes) {
    if (XML_PART.test(name) && (parts.get(name)?.length ?? 0) !== size) {
      throw new AppError('importFileBroken', `Part is not size=${size} long`);
    }
  }
  return zipSync(Object.fromEntries(parts), {level: 0});
}
