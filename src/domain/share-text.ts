import type {PrintBlock, PrintDocument} from './print-document';
import {toSingleLine} from './printable-text';

const RULE = '-'.repeat(24);

function splitLines(text: string): string[] {
  return toSingleLine(text) === '' ? [] : text.trim().split('\n');
}

function formatBlock(block: PrintBlock): string[] {
  switch (block.type) {
    case 'text':
      return splitLines(block.text).map(toSingleLine);
    case 'rule':
      return [RULE];
    case 'amount':
      return [toSingleLine(`${block.label}: ${block.amount}`)];
    case 'field':
      return [toSingleLine(`${block.label}: ${block.value}`)];
    case 'item': {
      const detailLines = [
        `${block.quantity} × ${block.unitPrice} = ${block.amount}`,
        ...(block.adjustments ?? []).map(
          ({label, amount}) => `${label}: ${amount}`,
        ),
        ...splitLines(block.note ?? ''),
      ];
      return [
        toSingleLine(block.name),
        ...detailLines.map(line => `  ${toSingleLine(line)}`),
      ];
    }
  }
}

/** Uses no padded columns, because chat apps have proportional fonts. */
export function formatShareText(document: PrintDocument): string {
  return document.blocks.flatMap(formatBlock).join('\n');
}
