import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import type {PrintDocument} from './print-document';
import {COLUMN_COUNTS, layOutDocument, type PaperWidth} from './print-layout';

/** The distance from the print head to the cutter or tear bar. */
const FEED_LINE_COUNT = 4;

export type PrinterStatus =
  'ready' | 'out-of-paper' | 'cover-open' | 'printer-error' | 'unknown';

/** GS V 1: a partial cut. */
export const CUT_COMMAND = Uint8Array.of(0x1d, 0x56, 0x01);

/** ESC p 0 50 250: a 100 ms pulse on drawer pin 2. */
export const DRAWER_KICK_COMMAND = Uint8Array.of(0x1b, 0x70, 0x00, 0x32, 0xfa);

/** DLE EOT 2 (offline cause) and DLE EOT 4 (paper sensor). */
export const STATUS_QUERY = Uint8Array.of(0x10, 0x04, 0x02, 0x10, 0x04, 0x04);
export const STATUS_REPLY_LENGTH = 2;

const STATUS_FIXED_MASK = 0x93;
const STATUS_FIXED_BITS = 0x12;
const OFFLINE_COVER_OPEN = 0x04;
const OFFLINE_PAPER_END = 0x20;
const OFFLINE_ERROR = 0x40;
const SENSOR_PAPER_END = 0x60;

/** Encodes the text and the paper feed after it, without a cut. */
export function encodeDocument(
  document: PrintDocument,
  paperWidth: PaperWidth,
): Uint8Array {
  const encoder = new ReceiptPrinterEncoder({
    language: 'esc-pos',
    columns: COLUMN_COUNTS[paperWidth],
    newline: '\n',
  })
    .initialize()
    .codepage('cp437');
  for (const {text, emphasis} of layOutDocument(document, paperWidth)) {
    if (emphasis) {
      encoder
        .bold(true)
        .height(emphasis === 'title' ? 2 : 1)
        .text(text)
        .height(1)
        .bold(false)
        .newline();
    } else {
      encoder.line(text);
    }
  }
  return encoder.newline(FEED_LINE_COUNT).encode();
}

function isStatusByte(byte: number): boolean {
  return (byte & STATUS_FIXED_MASK) === STATUS_FIXED_BITS;
}

/** Parses the reply to STATUS_QUERY. A short or malformed one is `unknown`. */
export function parseStatusReply(reply: number[]): PrinterStatus {
  if (reply.length !== STATUS_REPLY_LENGTH || !reply.every(isStatusByte)) {
    return 'unknown';
  }
  const [offlineCause = 0, paperSensor = 0] = reply;
  if (offlineCause & OFFLINE_PAPER_END || paperSensor & SENSOR_PAPER_END) {
    return 'out-of-paper';
  }
  if (offlineCause & OFFLINE_COVER_OPEN) {
    return 'cover-open';
  }
  return offlineCause & OFFLINE_ERROR ? 'printer-error' : 'ready';
}
