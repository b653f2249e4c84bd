import fc from 'fast-check';
import {encodeDocument} from '../../src/domain/escpos';
import {COLUMN_COUNTS, layOutDocument} from '../../src/domain/print-layout';
import {decodeEscPos} from './decoder';
import {getPaperText, renderPaper} from './paper';
import {createLongReceipt, SAMPLE_RECEIPT} from './sample-receipt';

const PROPERTY_OPTIONS = {seed: 5880, numRuns: 200};

const paperWidth = fc.constantFrom(58, 80);
const arbitraryText = fc
  .array(
    fc.oneof(
      fc.string({maxLength: 60, size: 'max'}),
      fc.string({unit: 'binary'}),
      fc.string({unit: 'binary-ascii'}),
      fc.constantFrom('\x1bp\x002\xfa', '\x1dV\x00', '\x10\x04\x04', '\x1b@'),
      fc.constantFrom('\n', ' ', '\ud83c', '\ufdfa'),
    ),
    {maxLength: 4},
  )
  .map(parts => parts.join(''));
const emphasis = fc.constantFrom(undefined, 'strong', 'title');
const amountRow = {label: arbitraryText, amount: arbitraryText};
const arbitraryDocument = fc.record({
  blocks: fc.array(
    fc.oneof(
      fc.constant({type: 'rule'}),
      fc.record({
        type: fc.constant('text'),
        text: arbitraryText,
        align: fc.constantFrom('left', 'center'),
        emphasis,
      }),
      fc.record({type: fc.constant('amount'), ...amountRow, emphasis}),
      fc.record({
        type: fc.constant('field'),
        label: arbitraryText,
        value: arbitraryText,
      }),
      fc.record({
        type: fc.constant('item'),
        name: arbitraryText,
        quantity: arbitraryText,
        unitPrice: arbitraryText,
        amount: arbitraryText,
        adjustments: fc.array(fc.record(amountRow), {maxLength: 2}),
        note: arbitraryText,
      }),
    ),
  ),
});
const formattedAmount = fc
  .tuple(fc.constantFrom('Rp', '-Rp', 'SGD '), fc.maxSafeNat())
  .map(([prefix, value]) => prefix + value.toLocaleString('id-ID'));

function printToPaper(document, width) {
  return renderPaper(decodeEscPos(encodeDocument(document, width)));
}

test('no printed line is wider than the paper', () => {
  fc.assert(
    fc.property(arbitraryDocument, paperWidth, (document, width) => {
      for (const row of printToPaper(document, width)) {
        expect(row.columnCount).toBeLessThanOrEqual(COLUMN_COUNTS[width]);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('no text can cut, open the drawer, query the status or reset', () => {
  const actionTypes = ['initialize', 'cut', 'drawer-pulse', 'status-query'];
  fc.assert(
    fc.property(arbitraryDocument, paperWidth, (document, width) => {
      const actions = decodeEscPos(encodeDocument(document, width)).filter(
        command => actionTypes.includes(command.type),
      );
      expect(actions).toEqual([{type: 'initialize'}]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the paper shows exactly the laid-out lines', () => {
  fc.assert(
    fc.property(arbitraryDocument, paperWidth, (document, width) => {
      const expectedLines = layOutDocument(document, width).map(
        line => line.text,
      );
      expect(getPaperText(printToPaper(document, width)).trimEnd()).toBe(
        expectedLines.join('\n').trimEnd(),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('an amount is printed whole and flush right after any label', () => {
  fc.assert(
    fc.property(
      arbitraryText,
      formattedAmount,
      paperWidth,
      (label, amount, width) => {
        const rows = printToPaper(
          {blocks: [{type: 'amount', label, amount}]},
          width,
        );
        const lastLine = getPaperText(rows).trimEnd().split('\n').at(-1);
        expect(lastLine.slice(COLUMN_COUNTS[width] - amount.length)).toBe(
          amount,
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test("an item's unit price and amount never wrap", () => {
  const arbitraryItem = fc.record({
    type: fc.constant('item'),
    name: arbitraryText,
    quantity: arbitraryText,
    unitPrice: formattedAmount,
    amount: formattedAmount,
  });
  fc.assert(
    fc.property(arbitraryItem, paperWidth, (item, width) => {
      const text = getPaperText(printToPaper({blocks: [item]}, width));
      expect(text).toContain(`x ${item.unitPrice}`);
      expect(text).toContain(` ${item.amount}\n`);
    }),
    PROPERTY_OPTIONS,
  );
});

test('emphasis applies only to its own lines', () => {
  const emphasizedRows = printToPaper(SAMPLE_RECEIPT, 58)
    .filter(row => row.isBold || row.heightScale > 1)
    .map(row => [row.text.trim().split(' ')[0], row.heightScale]);
  expect(emphasizedRows).toEqual([
    ['Toko', 2],
    ['Total', 1],
  ]);
});

test('encodes a sale of 1,000 lines', () => {
  const text = getPaperText(printToPaper(createLongReceipt(1000), 80));
  expect(text.match(/^Produk \d+$/gm)).toHaveLength(1000);
});
