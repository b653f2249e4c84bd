import {concatBytes} from '@noble/hashes/utils.js';
import type {View} from 'react-native';
import type {
  FileMetadata,
  Share,
  SharedFile,
  ShareOutcome,
  TemporaryFile,
} from '../../src/devices/share';
import {createObservableState} from './observable-state';

export interface ViewCapture {
  imageUrl: string;
  text: string;
}

export type ShareLogEntry =
  | {type: 'text'; text: string}
  | ({type: 'file'} & SharedFile)
  | ({type: 'image'; fileName: string} & Partial<ViewCapture>)
  | {type: 'whatsapp'; url: string};

export interface ShareConditions {
  isWhatsAppInstalled: boolean;
  /** What the user does with the share sheet. */
  sheetOutcome: ShareOutcome | 'failed';
}

/** Logs, oldest first, each share sheet and WhatsApp link that is opened. */
export function createShareStandIn(
  captureView?: (view: View) => Promise<ViewCapture>,
) {
  const {getState, setState, subscribe} = createObservableState<
    ShareConditions & {log: ShareLogEntry[]}
  >({isWhatsAppInstalled: true, sheetOutcome: 'shared', log: []});
  const temporaryFileNames = new Set<string>();

  function appendToLog(entry: ShareLogEntry) {
    setState({log: [...getState().log, entry]});
  }

  async function openShareSheet(entry: ShareLogEntry): Promise<ShareOutcome> {
    const {sheetOutcome} = getState();
    if (sheetOutcome === 'failed') {
      throw new Error('The share sheet could not be opened');
    }
    appendToLog(entry);
    return sheetOutcome;
  }

  async function createTemporaryFile(
    metadata: FileMetadata,
  ): Promise<TemporaryFile> {
    let buffer = new Uint8Array();
    let length = 0;
    temporaryFileNames.add(metadata.fileName);
    return {
      async appendBytes(bytes) {
        if (length + bytes.length > buffer.length) {
          buffer = concatBytes(buffer, new Uint8Array(length + bytes.length));
        }
        buffer.set(bytes, length);
        length += bytes.length;
      },
      async readBytes(offset, byteCount) {
        if (offset + byteCount > length) {
          throw new RangeError(
            `offset=${offset} + byteCount=${byteCount} exceeds length=${length}`,
          );
        }
        return buffer.slice(offset, offset + byteCount);
      },
      openShareSheet: () =>
        openShareSheet({
          type: 'file',
          ...metadata,
          bytes: buffer.slice(0, length),
        }),
      async removeFile() {
        temporaryFileNames.delete(metadata.fileName);
        length = 0;
      },
    };
  }

  const device: Share = {
    shareText: text => openShareSheet({type: 'text', text}),
    shareFile: file => openShareSheet({type: 'file', ...file}),
    createTemporaryFile,
    removeTemporaryFiles: async () => temporaryFileNames.clear(),
    async shareViewAsImage(viewRef, fileName) {
      if (!viewRef.current) {
        throw new Error('viewRef.current is null');
      }
      const capture = await captureView?.(viewRef.current);
      return openShareSheet({type: 'image', fileName, ...capture});
    },
    isWhatsAppInstalled: async () => getState().isWhatsAppInstalled,
    openWhatsAppLink: async url => appendToLog({type: 'whatsapp', url}),
  };

  const controls = {
    getState,
    subscribe,
    setConditions: (changes: Partial<ShareConditions>) => setState(changes),
    getLog: () => getState().log,
    listTemporaryFiles: () => [...temporaryFileNames],
    clearLog: () => setState({log: []}),
  };

  return {device, controls};
}
