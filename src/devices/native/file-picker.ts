import {fromBase64} from '@exodus/bytes/base64.js';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import {FileSystem} from 'react-native-file-access';
import type {FilePicker} from '../file-picker';
import {removeFile} from './file-system';

/** Resolves to null on cancel, and when a picker is already open. */
async function pickDocument() {
  try {
    const [document] = await pick({type: [types.allFiles]});
    return document;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      (error.code === errorCodes.OPERATION_CANCELED ||
        error.code === errorCodes.IN_PROGRESS)
    ) {
      return null;
    }
    throw error;
  }
}

async function copyToCache(uri: string): Promise<string> {
  const [result] = await keepLocalCopy({
    files: [{uri, fileName: 'picked-file.bin'}],
    destination: 'cachesDirectory',
  });
  if (result.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${result.copyError}`);
  }
  return result.localUri;
}

export const filePicker: FilePicker = {
  async pickFile({maxBytes}) {
    const document = await pickDocument();
    if (!document) {
      return {status: 'cancelled'};
    }
    const fileName = document.name ?? '';
    if (document.size !== null && document.size > maxBytes) {
      return {status: 'too-large', fileName, byteCount: document.size};
    }
    const localUri = await copyToCache(document.uri);
    try {
      // Some providers report no size before the file is copied.
      const {size} = await FileSystem.stat(localUri);
      if (size > maxBytes) {
        return {status: 'too-large', fileName, byteCount: size};
      }
      const bytes = fromBase64(await FileSystem.readFile(localUri, 'base64'));
      return {status: 'picked', fileName, bytes};
    } finally {
      await removeFile(localUri);
    }
  },
};
