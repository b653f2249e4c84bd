import type {RefObject} from 'react';
import type {View} from 'react-native';

/** `shared` means that a target was chosen, not that anything was sent. */
export type ShareOutcome = 'shared' | 'cancelled';

export interface FileMetadata {
  /** Includes the extension. */
  fileName: string;
  mimeType: string;
}

export interface SharedFile extends FileMetadata {
  bytes: Uint8Array;
}

/** A file in the cache directory. It is written in parts, so it is never whole in memory. */
export interface TemporaryFile {
  appendBytes(bytes: Uint8Array): Promise<void>;
  /** `offset + byteCount` must not exceed the file's length. */
  readBytes(
    offset: number,
    byteCount: number,
  ): Promise<Uint8Array<ArrayBuffer>>;
  openShareSheet(): Promise<ShareOutcome>;
  removeFile(): Promise<void>;
}

export interface Share {
  shareText(text: string): Promise<ShareOutcome>;
  shareFile(file: SharedFile): Promise<ShareOutcome>;
  /** Creates an empty file, which replaces any earlier one of that name. */
  createTemporaryFile(metadata: FileMetadata): Promise<TemporaryFile>;
  /** Removes every file that was written for sharing, in this run or an earlier one. */
  removeTemporaryFiles(): Promise<void>;
  /**
   * Shares a PNG of a mounted `<View collapsable={false}>` that has an opaque
   * background. `fileName` includes the extension.
   */
  shareViewAsImage(
    viewRef: RefObject<View | null>,
    fileName: string,
  ): Promise<ShareOutcome>;
  /** True for WhatsApp and for WhatsApp Business. */
  isWhatsAppInstalled(): Promise<boolean>;
  /** Opens a `https://wa.me/` URL. */
  openWhatsAppLink(url: string): Promise<void>;
}
