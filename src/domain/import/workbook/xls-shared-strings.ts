import {AppError} from '../../../utils/app-error';

const STRING_FLAGS = {isWide: 0x01, hasPhoneticData: 0x04, hasRuns: 0x08};
const RUN_BYTES = 4;

/** Reads a record and its continuations as one run of bytes. */
class SegmentReader {
  private index = 0;
  private offset = 0;

  constructor(private readonly segments: readonly DataView[]) {}

  isAtSegmentEnd(): boolean {
    return this.offset === this.segments[this.index]?.byteLength;
  }

  isAtEnd(): boolean {
    return this.index === this.segments.length - 1 && this.isAtSegmentEnd();
  }

  readByte(): number {
    while (this.isAtSegmentEnd()) {
      this.index += 1;
      this.offset = 0;
    }
    const segment = this.segments[this.index];
    if (!segment) {
      throw new AppError('importFileBroken', 'A string overruns its table');
    }
    return segment.getUint8(this.offset++);
  }

  readUnsigned(byteCount: number): number {
    let value = 0;
    for (let index = 0; index < byteCount; index++) {
      value += this.readByte() * 256 ** index;
    }
    return value;
  }

  skipBytes(byteCount: number): void {
    for (let index = 0; index < byteCount; index++) {
      this.readByte();
    }
  }
}

function skipString(reader: SegmentReader): void {
  const characterCount = reader.readUnsigned(2);
  let flags = reader.readByte();
  const runCount = flags & STRING_FLAGS.hasRuns ? reader.readUnsigned(2) : 0;
  const phoneticBytes =
    flags & STRING_FLAGS.hasPhoneticData ? reader.readUnsigned(4) : 0;
  for (let index = 0; index < characterCount; index++) {
    // Text that continues in the next record states its width again.
    if (reader.isAtSegmentEnd()) {
      flags = reader.readByte();
    }
    reader.skipBytes(flags & STRING_FLAGS.isWide ? 2 : 1);
  }
  reader.skipBytes(runCount * RUN_BYTES + phoneticBytes);
}

/** SheetJS runs out of memory on a string that lies outside an .xls file's shared string table. */
export function assertSharedStringsFit(segments: readonly DataView[]): void {
  const reader = new SegmentReader(segments);
  // The first count is of the cells that use the strings.
  reader.skipBytes(4);
  const stringCount = reader.readUnsigned(4);
  for (let index = 0; index < stringCount && !reader.isAtEnd(); index++) {
    skipString(reader);
  }
}
