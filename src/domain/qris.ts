import type {ParseResult} from './parse-number';

// A QRIS payload is a run of fields: a two-digit tag, a two-digit length, a value.
const TAGS = {
  format: '00',
  initiation: '01',
  amount: '54',
  merchantName: '59',
  merchantCity: '60',
  checksum: '63',
};
const PAYLOAD_PREFIX = `${TAGS.format}0201`;
const DYNAMIC_INITIATION = '12';
const HEADER_LENGTH = 4;
const CHECKSUM_LENGTH = 4;
const MAX_PAYLOAD_LENGTH = 512;

export type QrisErrorCode = 'qrisInvalid' | 'qrisChecksum' | 'qrisDynamic';

export interface QrisCode {
  payload: string;
  merchantName: string;
  merchantCity: string;
}

/** CRC-16/CCITT-FALSE of the UTF-8 bytes of `text`, as four hexadecimal digits. */
export function calculateQrisChecksum(text: string): string {
  let crc = 0xffff;
  for (const byte of new TextEncoder().encode(text)) {
    crc ^= byte << 8;
    for (let bit = 0; bit < 8; bit++) {
      crc = (crc & 0x8000 ? (crc << 1) ^ 0x1021 : crc << 1) & 0xffff;
    }
  }
  return crc.toString(16).toUpperCase().padStart(CHECKSUM_LENGTH, '0');
}

function parseFields(payload: string): Map<string, string> | undefined {
  const fields = new Map<string, string>();
  let offset = 0;
  while (offset < payload.length) {
    const header = payload.slice(offset, offset + HEADER_LENGTH);
    if (!/^\d{4}$/.test(header)) {
      return undefined;
    }
    const valueOffset = offset + HEADER_LENGTH;
    offset = valueOffset + Number(header.slice(2));
    fields.set(header.slice(0, 2), payload.slice(valueOffset, offset));
  }
  return offset === payload.length ? fields : undefined;
}

/** Accepts a shop's static code. One made for a single payment or amount is refused. */
export function parseQris(text: string): ParseResult<QrisCode, QrisErrorCode> {
  const payload = text.trim();
  if (
    !payload.startsWith(PAYLOAD_PREFIX) ||
    payload.length > MAX_PAYLOAD_LENGTH
  ) {
    return {ok: false, code: 'qrisInvalid'};
  }
  const checksum = payload.slice(-CHECKSUM_LENGTH);
  if (
    checksum.toUpperCase() !==
    calculateQrisChecksum(payload.slice(0, -CHECKSUM_LENGTH))
  ) {
    return {ok: false, code: 'qrisChecksum'};
  }
  const fields = parseFields(payload);
  const merchantName = fields?.get(TAGS.merchantName)?.trim();
  if (!merchantName || fields?.get(TAGS.checksum) !== checksum) {
    return {ok: false, code: 'qrisInvalid'};
  }
  if (
    fields.get(TAGS.initiation) === DYNAMIC_INITIATION ||
    fields.has(TAGS.amount)
  ) {
    return {ok: false, code: 'qrisDynamic'};
  }
  const merchantCity = fields.get(TAGS.merchantCity)?.trim() ?? '';
  return {ok: true, value: {payload, merchantName, merchantCity}};
}
