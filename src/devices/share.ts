import type {RefObject} from 'react';
import type {View} from 'react-native';

/** `shared` means that a target was chosen, not that anything was sent. */
export type ShareOutcome = 'shared' | 'cancelled';

export interface SharedFile {
  /** Includes the extension. */
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface Share {
  shareText(text: string): Promise<ShareOutcome>;
  shareFile(file: SharedFile): Promise<ShareOutcome>;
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
