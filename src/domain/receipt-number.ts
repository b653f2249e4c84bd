import type {Sale} from '../models/sale.model';

/** Returns `A-0143`. */
export function formatReceiptNumber({
  deviceCode,
  sequence,
}: Pick<Sale, 'deviceCode' | 'sequence'>): string {
  return `${deviceCode}-${String(sequence).padStart(4, '0')}`;
}

/** Reads `A-0143`, `a143` or `143`; `deviceCode` is empty when the text has none. */
export function parseReceiptNumber(
  text: string,
): Pick<Sale, 'deviceCode' | 'sequence'> | null {
  const match = /^#?([A-Z]*)[\s-]*(\d{1,9})$/.exec(text.trim().toUpperCase());
  return match && {deviceCode: match[1] ?? '', sequence: Number(match[2])};
}
