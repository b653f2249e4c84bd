import type {
  ItemBlock,
  PrintBlock,
  PrintDocument,
  PrintEmphasis,
} from './print-document';
import {toPrintableAscii} from './printable-text';

export type PaperWidth = 58 | 80;

/** Characters per line in font A, by paper width in millimetres. */
export const COLUMN_COUNTS = {58: 32, 80: 48} as const;

export interface PrintLine {
  /** Printable ASCII, no longer than the column count. */
  text: string;
  emphasis?: PrintEmphasis;
}

const INDENT = '  ';

function splitWords(text: string): string[] {
  return toPrintableAscii(text).split(' ').filter(Boolean);
}

/** Breaks between words, and inside a word only if it exceeds `width`. */
function wrapWords(words: string[], width: number): string[] {
  const lines: string[] = [];
  for (const word of words) {
    const lastLine = lines.at(-1);
    if (lastLine !== undefined && lastLine.length + 1 + word.length <= width) {
      lines[lines.length - 1] = `${lastLine} ${word}`;
      continue;
    }
    for (let offset = 0; offset < word.length; offset += width) {
      lines.push(word.slice(offset, offset + width));
    }
  }
  return lines;
}

/** Keeps the line breaks and the inner blank lines of `text`. */
function wrapParagraphs(text: string, width: number): string[] {
  if (toPrintableAscii(text) === '') {
    return [];
  }
  return text
    .trim()
    .split('\n')
    .map(splitWords)
    .flatMap(words => (words.length > 0 ? wrapWords(words, width) : ['']));
}

/** Right-aligns `rightWords` on the last left line, or below it if too long. */
function layOutRow(
  leftWords: string[],
  rightWords: string[],
  width: number,
): string[] {
  const leftLines = wrapWords(leftWords, width);
  const lastLeftLine = leftLines.at(-1) ?? '';
  const rightText = rightWords.join(' ');
  if (lastLeftLine.length + 1 + rightText.length <= width) {
    return [
      ...leftLines.slice(0, -1),
      lastLeftLine + rightText.padStart(width - lastLeftLine.length),
    ];
  }
  return [
    ...leftLines,
    ...wrapWords(rightWords, width).map(line => line.padStart(width)),
  ];
}

/** Treats `amount` as one word, so that "SGD 1,200.00" stays on one line. */
function layOutAmountRow(labelWords: string[], amount: string, width: number) {
  return layOutRow(labelWords, [toPrintableAscii(amount)], width);
}

function layOutItem(item: ItemBlock, width: number): string[] {
  const detailWidth = width - INDENT.length;
  const priceWords = [
    ...splitWords(item.quantity),
    `x ${toPrintableAscii(item.unitPrice)}`,
  ];
  const detailLines = [
    ...layOutAmountRow(priceWords, item.amount, detailWidth),
    ...(item.adjustments ?? []).flatMap(({label, amount}) =>
      layOutAmountRow(splitWords(label), amount, detailWidth),
    ),
    ...wrapParagraphs(item.note ?? '', detailWidth),
  ];
  return [
    ...wrapWords(splitWords(item.name), width),
    ...detailLines.map(line => INDENT + line),
  ];
}

function centerLine(line: string, width: number): string {
  return ' '.repeat(Math.floor((width - line.length) / 2)) + line;
}

function layOutBlock(block: PrintBlock, width: number): string[] {
  switch (block.type) {
    case 'text':
      return wrapParagraphs(block.text, width).map(line =>
        block.align === 'center' ? centerLine(line, width) : line,
      );
    case 'rule':
      return ['-'.repeat(width)];
    case 'amount':
      return layOutAmountRow(splitWords(block.label), block.amount, width);
    case 'field':
      return layOutRow(splitWords(block.label), splitWords(block.value), width);
    case 'item':
      return layOutItem(block, width);
  }
}

export function layOutDocument(
  document: PrintDocument,
  paperWidth: PaperWidth,
): PrintLine[] {
  return document.blocks.flatMap(block => {
    const emphasis = 'emphasis' in block ? block.emphasis : undefined;
    return layOutBlock(block, COLUMN_COUNTS[paperWidth]).map(text => ({
      text: text.trimEnd(),
      emphasis,
    }));
  });
}
