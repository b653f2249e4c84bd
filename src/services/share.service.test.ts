import {createMemoryDevices} from '../../dev/stand-ins/memory-devices';
import {
  createLongReceipt,
  SAMPLE_RECEIPT,
} from '../../test/escpos/sample-receipt';
import {formatShareText} from '../domain/share-text';
import {
  canShareAsImage,
  openWhatsAppChat,
  sendDocumentToWhatsApp,
  shareDocumentAsText,
} from './share.service';

const PHONE = '+6281234567890';

let devices;
let share;

beforeEach(() => {
  const phone = createMemoryDevices();
  devices = phone.devices;
  share = phone.controls.share;
});

test('opens a chat on the number without its plus sign', async () => {
  expect(await openWhatsAppChat(devices, {phone: PHONE})).toBe('whatsapp');
  expect(share.getLog()).toEqual([
    {type: 'whatsapp', url: 'https://wa.me/6281234567890'},
  ]);
});

test('a receipt with "Roti & Teh" arrives whole', async () => {
  await sendDocumentToWhatsApp(devices, SAMPLE_RECEIPT, PHONE);
  const {searchParams} = new URL(share.getLog()[0].url);
  expect([...searchParams]).toEqual([
    ['text', formatShareText(SAMPLE_RECEIPT)],
  ]);
});

test('lets the user pick a chat if there is no number', async () => {
  await openWhatsAppChat(devices, {phone: null, text: 'a+b #1'});
  expect(share.getLog()[0].url).toBe('https://wa.me/?text=a%2Bb%20%231');
});

test('sends text that ends in half an emoji', async () => {
  await openWhatsAppChat(devices, {text: 'Roti\ud83c'});
  expect(share.getLog()[0].url).toBe('https://wa.me/?text=Roti%EF%BF%BD');
});

test.each([
  ['Halo', 'Halo'],
  [undefined, PHONE],
])('without WhatsApp, text %j is shared as %j', async (text, expectedText) => {
  share.setConditions({isWhatsAppInstalled: false});
  expect(await openWhatsAppChat(devices, {phone: PHONE, text})).toBe('shared');
  expect(share.getLog()).toEqual([{type: 'text', text: expectedText}]);
});

test('opens the share sheet if the link fails to open', async () => {
  devices.share.openWhatsAppLink = () => Promise.reject(new Error('No app'));
  await openWhatsAppChat(devices, {phone: PHONE, text: 'Halo'});
  expect(share.getLog()).toEqual([{type: 'text', text: 'Halo'}]);
});

test('returns a dismissed share sheet as a value', async () => {
  share.setConditions({sheetOutcome: 'cancelled'});
  expect(await shareDocumentAsText(devices, SAMPLE_RECEIPT)).toBe('cancelled');
});

test.each([
  [60, true],
  [600, false],
])('canShareAsImage for %i items is %s', (itemCount, expected) => {
  expect(canShareAsImage(createLongReceipt(itemCount))).toBe(expected);
});
