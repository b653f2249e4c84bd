import fc from 'fast-check';
import {createMemoryDevices} from '../../dev/stand-ins/memory-devices';
import {STAND_IN_PRINTER} from '../../dev/stand-ins/printer';
import {
  createLongReceipt,
  SAMPLE_RECEIPT,
} from '../../test/escpos/sample-receipt';
import {CUT_COMMAND, encodeDocument, STATUS_QUERY} from '../domain/escpos';
import {layOutDocument} from '../domain/print-layout';
import {CHUNK_BYTES, IDLE_DISCONNECT_MS} from './printer-link';
import {updatePrinterSettings} from './printer-settings.service';
import {
  canPrint,
  findPrinters,
  printAfterSale,
  printDocument,
  printTestPage,
} from './printer.service';

const SENT = {status: 'sent'};
const LONG_RECEIPT = createLongReceipt(60);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function setUpPrinter(settings = {}) {
  const {devices, controls} = createMemoryDevices();
  await updatePrinterSettings(devices, {
    printer: STAND_IN_PRINTER,
    ...settings,
  });
  const print = (document = SAMPLE_RECEIPT, options = {}) =>
    finishJob(printDocument(devices, document, options));
  return {devices, controls, printer: controls.printer, print};
}

async function finishJob(job) {
  await jest.advanceTimersByTimeAsync(IDLE_DISCONNECT_MS - 1);
  return job;
}

function getExpectedText(document, paperWidth = 58) {
  return layOutDocument(document, paperWidth)
    .map(line => line.text)
    .join('\n');
}

describe('printDocument', () => {
  test.each([58, 80])('prints on %i mm paper', async paperWidth => {
    const {printer, print} = await setUpPrinter({paperWidth});
    expect(await print()).toEqual(SENT);
    expect(printer.getPaperText().trimEnd()).toBe(
      getExpectedText(SAMPLE_RECEIPT, paperWidth),
    );
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('with autoCut %s cuts %i times', async (autoCut, expectedCount) => {
    const {printer, print} = await setUpPrinter({autoCut});
    await print();
    expect(printer.getCutCount()).toBe(expectedCount);
  });

  test.each([
    [true, true, 1],
    [true, undefined, 0],
    [false, true, 0],
  ])(
    'with drawerKick %s and openDrawer %s kicks %i times',
    async (drawerKick, openDrawer, expectedCount) => {
      const {printer, print} = await setUpPrinter({drawerKick});
      await print(SAMPLE_RECEIPT, {openDrawer});
      expect(printer.getDrawerKickCount()).toBe(expectedCount);
    },
  );

  test('prints on a printer that never answers status queries', async () => {
    const {printer, print} = await setUpPrinter();
    printer.setConditions({answersStatusQueries: false});
    expect(await print()).toEqual(SENT);
    expect(printer.getPaperText()).toContain('Rp30.000');
  });

  test.each([
    [{hasPaper: false}, 'out-of-paper', true],
    [{isCoverOpen: true}, 'cover-open', true],
    [{isPoweredOn: false}, 'disconnected', true],
    [{bluetoothState: 'blocked'}, 'bluetooth-denied', false],
    [{bluetoothState: 'unavailable'}, 'bluetooth-unavailable', false],
  ])('with %j fails as %s', async (conditions, reason, canRetry) => {
    const {printer, print} = await setUpPrinter();
    printer.setConditions(conditions);
    expect(await print()).toEqual({status: 'failed', reason, canRetry});
  });

  test('fails if no printer is paired', async () => {
    const {print} = await setUpPrinter({printer: null});
    expect(await print()).toMatchObject({
      reason: 'no-printer',
      canRetry: false,
    });
  });

  test('times out if connecting never settles', async () => {
    const {devices, print} = await setUpPrinter();
    devices.printer.connect = () => new Promise(() => {});
    expect(await print()).toMatchObject({reason: 'disconnected'});
  });

  test('reports a failure to the crash reporter', async () => {
    const {controls, print} = await setUpPrinter();
    controls.printer.setConditions({hasPaper: false});
    await print();
    expect(controls.systemLog.getState().errorReports).toMatchObject([
      {source: 'printer', error: {code: 'out-of-paper'}},
    ]);
  });

  test('does not interleave concurrent jobs', async () => {
    const {devices, printer} = await setUpPrinter();
    await finishJob(
      Promise.all([
        printDocument(devices, LONG_RECEIPT),
        printDocument(devices, SAMPLE_RECEIPT),
      ]),
    );
    expect(printer.getPaperText()).toContain(getExpectedText(LONG_RECEIPT));
    expect(printer.getPaperText()).toContain(getExpectedText(SAMPLE_RECEIPT));
  });

  test('pauses after each chunk', async () => {
    const {devices, printer} = await setUpPrinter();
    const job = printDocument(devices, LONG_RECEIPT);
    await jest.advanceTimersByTimeAsync(10);
    expect(printer.getPaperText()).toContain('Produk 1');
    expect(printer.getPaperText().length).toBeLessThan(CHUNK_BYTES);
    await finishJob(job);
  });
});

describe('an interrupted 60-line receipt', () => {
  test('is cut once after a retry, wherever the link dropped', async () => {
    const jobByteCount =
      2 * STATUS_QUERY.length +
      encodeDocument(LONG_RECEIPT, 58).length +
      CUT_COMMAND.length;
    await fc.assert(
      fc.asyncProperty(fc.nat(jobByteCount - 1), async byteCount => {
        const {printer, print} = await setUpPrinter({autoCut: true});
        printer.disconnectAfterBytes(byteCount);
        expect(await print(LONG_RECEIPT)).toMatchObject({
          reason: 'disconnected',
        });
        expect(await print(LONG_RECEIPT)).toEqual(SENT);
        expect(printer.getPaperText()).toContain(getExpectedText(LONG_RECEIPT));
        expect(printer.getCutCount()).toBe(1);
      }),
      {seed: 60, numRuns: 30, examples: [[0], [jobByteCount - 1]]},
    );
  });

  test('is cut once after the paper is replaced', async () => {
    const {printer, print} = await setUpPrinter({autoCut: true});
    printer.runOutOfPaperAfterLines(30);
    expect(await print(LONG_RECEIPT)).toMatchObject({reason: 'out-of-paper'});
    printer.setConditions({hasPaper: true});
    expect(await print(LONG_RECEIPT)).toEqual(SENT);
    expect(printer.getCutCount()).toBe(1);
  });
});

describe('the connection', () => {
  test('is reused by the next job', async () => {
    const {devices, print} = await setUpPrinter();
    const connect = jest.spyOn(devices.printer, 'connect');
    await print();
    await print();
    expect(connect).toHaveBeenCalledTimes(1);
  });

  test('is reopened if the printer restarted between jobs', async () => {
    const {printer, print} = await setUpPrinter();
    await print();
    printer.setConditions({isPoweredOn: false});
    printer.setConditions({isPoweredOn: true});
    expect(await print()).toEqual(SENT);
  });

  test('is closed when idle', async () => {
    const {printer, print} = await setUpPrinter();
    await print();
    expect(printer.isConnected()).toBe(true);
    await jest.advanceTimersByTimeAsync(IDLE_DISCONNECT_MS);
    expect(printer.isConnected()).toBe(false);
  });

  test('disconnects without a timer when the app enters the background', async () => {
    const {controls, printer, print} = await setUpPrinter();
    await print();
    controls.connectivity.setForeground(false);
    await jest.advanceTimersByTimeAsync(0);
    expect(printer.isConnected()).toBe(false);
  });
});

test.each([
  [{}, true, false, 0],
  [{autoPrint: true}, true, true, 0],
  [{drawerKick: true}, true, false, 1],
  [{drawerKick: true}, false, false, 0],
  [{autoPrint: true, drawerKick: true}, true, true, 1],
  [{autoPrint: true, drawerKick: true}, false, true, 0],
])(
  'printAfterSale with %j and isCashSale %s: prints %s, kicks %i times',
  async (settings, isCashSale, isPrintExpected, expectedKickCount) => {
    const {devices, printer} = await setUpPrinter(settings);
    await finishJob(printAfterSale(devices, SAMPLE_RECEIPT, {isCashSale}));
    expect(printer.getPaperText() !== '').toBe(isPrintExpected);
    expect(printer.getDrawerKickCount()).toBe(expectedKickCount);
  },
);

test('the test page spans the configured paper width', async () => {
  const {devices, printer} = await setUpPrinter({paperWidth: 80});
  await finishJob(printTestPage(devices, {title: 'Tes', message: 'Siap'}));
  expect(printer.getPaperText()).toContain(`${'|< 80 mm'.padEnd(46)}>|`);
});

test.each([
  [STAND_IN_PRINTER, 'ready', true],
  [STAND_IN_PRINTER, 'off', true],
  [STAND_IN_PRINTER, 'blocked', false],
  [null, 'ready', false],
])(
  'canPrint with printer %j and Bluetooth %s is %s',
  async (pairedPrinter, bluetoothState, expected) => {
    const {devices, printer} = await setUpPrinter({printer: pairedPrinter});
    printer.setConditions({bluetoothState});
    expect(await canPrint(devices)).toBe(expected);
  },
);

test.each([
  ['requestable', {status: 'found', printers: [STAND_IN_PRINTER]}],
  ['blocked', {status: 'failed', reason: 'bluetooth-denied'}],
])('findPrinters with Bluetooth %s', async (bluetoothState, expected) => {
  const {devices, printer} = await setUpPrinter();
  printer.setConditions({bluetoothState});
  expect(await findPrinters(devices)).toEqual(expected);
});
