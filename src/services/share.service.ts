import {utf8fromStringLoose, utf8toString} from '@exodus/bytes/utf8.js';
import type {Devices} from '../devices/devices';
import type {
  FileMetadata,
  Share,
  ShareOutcome,
  TemporaryFile,
} from '../devices/share';
import type {PrintDocument} from '../domain/print-document';
import {layOutDocument} from '../domain/print-layout';
import {formatShareText} from '../domain/share-text';

type ShareDevices = Pick<Devices, 'share'>;

/** About 3,000 points, which is a 39 MB bitmap on a 3x screen. */
const MAX_IMAGE_LINE_COUNT = 150;

export interface ChatMessage {
  /** In E.164, with or without "+". If absent, the user picks a chat. */
  phone?: string | null;
  text?: string;
}

/** `whatsapp` if WhatsApp was opened, otherwise the share sheet's outcome. */
export type ChatOutcome = 'whatsapp' | ShareOutcome;

function createWhatsAppUrl(phoneDigits: string, text: string): string {
  // encodeURIComponent throws on the lone surrogate of a truncated emoji.
  const wellFormedText = utf8toString(utf8fromStringLoose(text));
  const query = text && `?text=${encodeURIComponent(wellFormedText)}`;
  return `https://wa.me/${phoneDigits}${query}`;
}

/**
 * Opens a chat without saving a contact. Without WhatsApp, the share sheet
 * opens with `text`, or with the number if there is no text.
 */
export async function openWhatsAppChat(
  {share}: ShareDevices,
  {phone, text = ''}: ChatMessage,
): Promise<ChatOutcome> {
  const phoneDigits = phone?.replace(/\D/g, '') ?? '';
  const openShareSheet = () => share.shareText(text || `+${phoneDigits}`);
  try {
    if (await share.isWhatsAppInstalled()) {
      await share.openWhatsAppLink(createWhatsAppUrl(phoneDigits, text));
      return 'whatsapp';
    }
  } catch {
    return openShareSheet();
  }
  return openShareSheet();
}

export function sendDocumentToWhatsApp(
  devices: ShareDevices,
  document: PrintDocument,
  phone?: string | null,
): Promise<ChatOutcome> {
  return openWhatsAppChat(devices, {phone, text: formatShareText(document)});
}

export function shareDocumentAsText(
  {share}: ShareDevices,
  document: PrintDocument,
): Promise<ShareOutcome> {
  return share.shareText(formatShareText(document));
}

/** Creates a file and fills it with `writeContent`. If that rejects, the partial file is removed. */
export async function writeTemporaryFile(
  share: Share,
  metadata: FileMetadata,
  writeContent: (file: TemporaryFile) => Promise<void>,
): Promise<TemporaryFile> {
  const file = await share.createTemporaryFile(metadata);
  try {
    await writeContent(file);
    return file;
  } catch (error) {
    await file.removeFile();
    throw error;
  }
}

/** False if capturing the document could exhaust a cheap phone's memory. */
export function canShareAsImage(document: PrintDocument): boolean {
  return layOutDocument(document, 58).length <= MAX_IMAGE_LINE_COUNT;
}
