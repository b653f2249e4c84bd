/** Characters that have an ASCII spelling but no Unicode decomposition. */
const ASCII_SPELLINGS: [RegExp, string][] = [
  [/[‘’‚′]/g, "'"],
  [/[“”„«»]/g, '"'],
  [/[‐‒–—−•·]/g, '-'],
  [/[⁄÷]/g, '/'],
  [/×/g, 'x'],
  [/±/g, '+/-'],
  [/[°ø]/g, 'o'],
  [/Ø/g, 'O'],
  [/ß/g, 'ss'],
  [/đ/g, 'd'],
  [/Đ/g, 'D'],
  [/μ/g, 'u'],
  [/€/g, 'EUR'],
  [/£/g, 'GBP'],
  [/¥/g, 'Y'],
  [/₱/g, 'PHP'],
  [/฿/g, 'THB'],
  [/₫/g, 'VND'],
  [/₹/g, 'INR'],
  [/₩/g, 'KRW'],
];

/** Combining accents, zero-width characters, dingbats and emoji. */
const OMITTED_CHARACTERS =
  /[\u0300-\u036f]|[\ufe00-\ufe0f]|\u20e3|[©®\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\u2600-\u27bf\u2b00-\u2bff]|[\ud83c-\ud83e][\udc00-\udfff]/g;

/** Everything below U+00A0 that is not visible ASCII, and all white space. */
const CONTROLS_AND_SPACES = /(?:[^!-~\u00a0-\uffff]|\s)+/g;

/** Replaces each run of control characters and white space with one space. */
export function toSingleLine(text: string): string {
  return text.replace(CONTROLS_AND_SPACES, ' ').trim();
}

/**
 * Reduces `text` to one line of printable ASCII. Printers agree on no other
 * characters, and none of these can start an ESC/POS command.
 */
export function toPrintableAscii(text: string): string {
  if (!/[^ -~]/.test(text)) {
    return toSingleLine(text);
  }
  const decomposedText = text
    // Without a space, "1½" would decompose to "11/2".
    .replace(/(\d)([¼-¾⅐-⅞])/g, '$1 $2')
    .normalize('NFKD')
    .replace(OMITTED_CHARACTERS, '');
  const respelledText = ASCII_SPELLINGS.reduce(
    (result, [pattern, spelling]) => result.replace(pattern, spelling),
    decomposedText,
  );
  return toSingleLine(respelledText).replace(/[^ -~]/g, '?');
}
