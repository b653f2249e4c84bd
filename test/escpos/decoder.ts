export type EscPosCommand =
  | {type: 'character'; character: string}
  | {type: 'line-feed'}
  | {type: 'initialize'}
  | {type: 'cancel-kanji-mode'}
  | {type: 'select-font-a'}
  | {type: 'select-cp437'}
  | {type: 'bold'; isEnabled: boolean}
  | {type: 'size'; widthScale: number; heightScale: number}
  | {type: 'cut'}
  | {type: 'drawer-pulse'}
  | {type: 'status-query'; statusType: number};

interface CommandDefinition {
  prefix: [number, number];
  parameterCount: number;
  /** Returns false if a parameter is outside the supported range. */
  parse(...parameters: number[]): EscPosCommand | false;
}

const EOT = 0x04;
const LF = 0x0a;
const DLE = 0x10;
const ESC = 0x1b;
const FS = 0x1c;
const GS = 0x1d;

const DEFINITIONS: CommandDefinition[] = [
  {prefix: [ESC, 0x40], parameterCount: 0, parse: () => ({type: 'initialize'})},
  {
    prefix: [FS, 0x2e],
    parameterCount: 0,
    parse: () => ({type: 'cancel-kanji-mode'}),
  },
  {
    prefix: [ESC, 0x4d],
    parameterCount: 1,
    parse: font => font === 0 && {type: 'select-font-a'},
  },
  {
    prefix: [ESC, 0x74],
    parameterCount: 1,
    parse: codePage => codePage === 0 && {type: 'select-cp437'},
  },
  {
    prefix: [ESC, 0x45],
    parameterCount: 1,
    parse: flag => flag <= 1 && {type: 'bold', isEnabled: flag === 1},
  },
  {
    prefix: [GS, 0x21],
    parameterCount: 1,
    parse: size =>
      (size & 0x88) === 0 && {
        type: 'size',
        widthScale: (size >> 4) + 1,
        heightScale: (size & 0x07) + 1,
      },
  },
  {
    prefix: [GS, 0x56],
    parameterCount: 1,
    parse: mode => mode <= 1 && {type: 'cut'},
  },
  {
    prefix: [ESC, 0x70],
    parameterCount: 3,
    parse: (pin, onTime, offTime) =>
      pin <= 1 && onTime > 0 && onTime <= offTime && {type: 'drawer-pulse'},
  },
  {
    prefix: [DLE, EOT],
    parameterCount: 1,
    parse: statusType =>
      statusType >= 1 && statusType <= 4 && {type: 'status-query', statusType},
  },
];

function createDecodeError(problem: string, bytes: Uint8Array, offset: number) {
  const hex = Array.from(bytes.subarray(offset, offset + 5), byte =>
    byte.toString(16).padStart(2, '0'),
  );
  return new Error(`${problem} at offset ${offset}: ${hex.join(' ')}`);
}

/** Returns null if `bytes` ends inside the command. */
function readCommand(
  bytes: Uint8Array,
  offset: number,
): {command: EscPosCommand; byteCount: number} | null {
  const firstByte = bytes[offset]!;
  if (firstByte === LF) {
    return {command: {type: 'line-feed'}, byteCount: 1};
  }
  if (firstByte >= 0x20 && firstByte <= 0x7e) {
    const character = String.fromCharCode(firstByte);
    return {command: {type: 'character', character}, byteCount: 1};
  }
  const secondByte = bytes[offset + 1];
  const definition = DEFINITIONS.find(
    ({prefix}) =>
      prefix[0] === firstByte &&
      (secondByte === undefined || prefix[1] === secondByte),
  );
  if (!definition) {
    throw createDecodeError('Unknown command', bytes, offset);
  }
  const byteCount = definition.prefix.length + definition.parameterCount;
  if (offset + byteCount > bytes.length) {
    return null;
  }
  const command = definition.parse(
    ...bytes.subarray(offset + definition.prefix.length, offset + byteCount),
  );
  if (!command) {
    throw createDecodeError('Invalid parameter', bytes, offset);
  }
  return {command, byteCount};
}

/** Decodes a chunk of a stream. `remainder` is its incomplete last command. */
export function decodeEscPosChunk(bytes: Uint8Array) {
  const commands: EscPosCommand[] = [];
  let offset = 0;
  while (offset < bytes.length) {
    const result = readCommand(bytes, offset);
    if (!result) {
      break;
    }
    commands.push(result.command);
    offset += result.byteCount;
  }
  return {commands, remainder: bytes.slice(offset)};
}

/**
 * Decodes the ESC/POS subset that the app may send. Throws on any other
 * command, on a truncated command and on text outside printable ASCII.
 */
export function decodeEscPos(bytes: Uint8Array): EscPosCommand[] {
  const {commands, remainder} = decodeEscPosChunk(bytes);
  if (remainder.length > 0) {
    const offset = bytes.length - remainder.length;
    throw createDecodeError('Truncated command', bytes, offset);
  }
  return commands;
}
