import {decodeEscPos} from '../../../test/escpos/decoder';
import {getPaperText, renderPaper} from '../../../test/escpos/paper';
import {createRandomHistory} from '../../../test/replay/random-history';
import {
  createLocalPhone,
  createLocalShop,
} from '../../../test/support/local-shop';
import {
  createCustomer,
  sellForAmount,
  sellOnCredit,
  sellWithEveryFeature,
} from '../../../test/support/sample-sales';
import {DAY_MS} from '../../domain/day';
import {encodeDocument} from '../../domain/escpos';
import {formatMoney} from '../../domain/format-number';
import {COLUMN_COUNTS} from '../../domain/print-layout';
import {isSaleRoot} from '../../domain/sale-state';
import {formatShareText} from '../../domain/share-text';
import {saveCustomer} from '../customer.service';
import {addOpeningDebt, writeOffDebt} from '../debt.service';
import {addPayment, correctPayment} from '../payment.service';
import {returnGoods} from '../return.service';
import {readSales} from '../sale-list.service';
import {getSale} from '../sale.service';
import {updateSettings} from '../settings.service';
import {voidSale} from '../void.service';
import {createReceipt} from './receipt.service';

async function readReceipt(context, sale, language = 'en') {
  return createReceipt(context, await getSale(context, sale), language);
}

async function readText(context, sale) {
  return formatShareText(await readReceipt(context, sale));
}

function returnFirstLine(context, sale, qty) {
  return returnGoods(context, sale, {
    lines: [{lineIndex: 0, qty, damaged: false}],
    reason: 'Wrong item',
    refundMethodId: 'cash',
  });
}

test('prints every feature of a sale on 58 mm paper', async () => {
  const context = await createLocalShop();
  const receipt = await readReceipt(
    context,
    await sellWithEveryFeature(context),
    'id',
  );
  const paperText = getPaperText(
    renderPaper(decodeEscPos(encodeDocument(receipt, 58))),
  );
  expect(paperText.trimEnd().split('\n')).toEqual([
    '            Toko Uji',
    '     Jl. Melati 5, Bandung',
    '         0811-2233-4455',
    '--------------------------------',
    'No.                       A-0001',
    'Tanggal        4 Jan 2027, 09.00',
    'Kasir                      owner',
    '--------------------------------',
    'Mi Goreng',
    '  2 dus x Rp120.000    Rp240.000',
    '  Diskon                -Rp5.000',
    '  Antar sore',
    'Beras',
    '  0,714 kg x Rp14.000   Rp10.000',
    '  Bebas pajak',
    'Ongkos kirim',
    '  1 x Rp5.000            Rp5.000',
    '--------------------------------',
    'Subtotal               Rp250.000',
    'Diskon                  -Rp2.500',
    'PPN 11%                 Rp26.136',
    'Total                  Rp273.636',
    'Pembulatan                 -Rp36',
    'Total bayar            Rp273.600',
    'QRIS                   Rp200.000',
    'Cash                   Rp100.000',
    'Kembalian               Rp26.400',
    '--------------------------------',
    '             LUNAS',
    '          Terima kasih',
  ]);
});

test('shows an included tax after the total', async () => {
  const context = await createLocalShop({
    settings: {taxRate: 1100, taxName: 'PB1', taxIncluded: true},
  });
  expect(
    await readText(context, await sellForAmount(context, 111_000)),
  ).toContain('Total: Rp111.000\nIncludes PB1 11%: Rp11.000');
});

test("shows the unpaid part, the due date and the customer's whole debt", async () => {
  const context = await createLocalShop();
  const customerId = await createCustomer(context);
  await addOpeningDebt(context, {customerId, amount: 25_000});
  const sale = await sellOnCredit(context, customerId, 100_000, {
    tenders: [{methodId: 'cash', amount: 40_000}],
    dueDay: '2027-01-11',
  });
  expect(await readText(context, sale)).toMatch(
    /Cash: Rp40.000\nPay later: Rp60.000\nDue date: 11 Jan 2027\n-+\nTotal debt 4 Jan: Rp85.000\n-+\nPARTLY PAID/,
  );
});

test('dates a later payment and a return, and shows what is left', async () => {
  const phone = await createLocalPhone();
  const context = await phone.openStore();
  const sale = await sellOnCredit(
    context,
    await createCustomer(context),
    100_000,
  );
  phone.clock.time += DAY_MS;
  await addPayment(context, sale, {methodId: 'qris', amount: 30_000});
  await returnFirstLine(context, sale, 500);
  expect(await readText(context, sale)).toContain(
    '5 Jan 2027, 09:00\nPayment (QRIS): Rp30.000\nReturn 0.5 pcs Roti & Teh: -Rp50.000\nBalance due: Rp20.000',
  );
});

test('a full return undoes the rounding and refunds what was paid', async () => {
  const context = await createLocalShop({settings: {cashRounding: 500}});
  const sale = await sellForAmount(context, 10_300);
  await returnFirstLine(context, sale, 1000);
  expect(await readText(context, sale)).toMatch(
    /-Rp10.300\nRounding: Rp300\nRefund \(Cash\): Rp10.000\n-+\nRETURNED/,
  );
});

test('marks a void above the lines and gives its reason and refund', async () => {
  const context = await createLocalShop();
  const sale = await sellForAmount(context, 9000);
  await voidSale(context, sale, 'Recorded twice');
  expect(await readText(context, sale)).toMatch(
    /^VOID$.*Roti & Teh.*Voided: Recorded twice\nRefund \(Cash\): Rp9.000/ms,
  );
});

test('does not call a written-off sale paid', async () => {
  const context = await createLocalShop();
  const sale = await sellOnCredit(context, await createCustomer(context), 9000);
  await writeOffDebt(context, sale, 'Moved away');
  expect(await readText(context, sale)).toMatch(
    /Written off: -Rp9.000\n-+\nWRITTEN OFF/,
  );
});

test('a payment corrected to non-cash shows no change', async () => {
  const context = await createLocalShop();
  const sale = await sellForAmount(context, 9000, {
    tenders: [{methodId: 'cash', amount: 10_000}],
  });
  await correctPayment(context, sale, `${sale.id}:000`, 'qris');
  expect(await readText(context, sale)).toMatch(
    /Total: Rp9.000\nQRIS: Rp9.000\n-+\nPAID/,
  );
});

test('later edits of the store and the customer change no receipt', async () => {
  const context = await createLocalShop();
  const customerId = await createCustomer(context);
  const sale = await sellWithEveryFeature(context, {customerId});
  const original = await readText(context, sale);
  await updateSettings(context, {
    name: 'Toko Baru',
    taxRate: 0,
    receiptFooter: '',
  });
  await saveCustomer(context, {name: 'Ibu Sari'}, customerId);
  expect(await readText(context, sale)).toBe(original);
});

test('control characters in a name or footer are not printer commands', async () => {
  const commandText = '\x1bp\x00\x32\xfa\x1dV\x01';
  const context = await createLocalShop({
    settings: {receiptFooter: commandText},
  });
  const sale = await sellOnCredit(
    context,
    await createCustomer(context, {name: commandText}),
    9000,
  );
  const commands = decodeEscPos(
    encodeDocument(await readReceipt(context, sale), 58),
  );
  expect(
    commands.filter(({type}) => type === 'cut' || type === 'drawer-pulse'),
  ).toEqual([]);
});

test.each([1, 2, 3, 4])(
  'every receipt of random history %i decodes and fits both papers',
  async seed => {
    const {owner, records} = await createRandomHistory(seed, 150);
    const sales = await readSales(owner, records.filter(isSaleRoot));
    expect(sales.length).toBeGreaterThan(10);
    for (const sale of sales) {
      const receipt = createReceipt(owner, sale, seed % 2 ? 'id' : 'en');
      const amounts = [
        formatMoney(sale.root.total, 'IDR'),
        ...receipt.blocks.flatMap(block => block.amount ?? []),
      ];
      for (const paperWidth of [58, 80]) {
        const rows = renderPaper(
          decodeEscPos(encodeDocument(receipt, paperWidth)),
        );
        expect(
          rows.filter(row => row.columnCount > COLUMN_COUNTS[paperWidth]),
        ).toEqual([]);
        expect(
          amounts.filter(
            amount => !rows.some(row => row.text.endsWith(amount)),
          ),
        ).toEqual([]);
      }
    }
  },
);
