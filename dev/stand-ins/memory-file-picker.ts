import type {FilePicker} from '../../src/devices/file-picker';

export function createMemoryFilePicker() {
  const queuedFiles: {fileName: string; bytes: Uint8Array}[] = [];

  const device: FilePicker = {
    async pickFile({maxBytes}) {
      const file = queuedFiles.shift();
      if (!file) {
        return {status: 'cancelled'};
      }
      const {fileName, bytes} = file;
      return bytes.length > maxBytes
        ? {status: 'too-large', fileName, byteCount: bytes.length}
        : {status: 'picked', fileName, bytes};
    },
  };

  const controls = {
    /** Sets the result of a later pick. With no queued file, it is cancelled. */
    queueFile(fileName: string, bytes: Uint8Array) {
      queuedFiles.push({fileName, bytes});
    },
  };

  return {device, controls};
}
