import {toBase64} from '@exodus/bytes/base64.js';
import {DRAWER_KICK_COMMAND, encodeDocument} from '../../../src/domain/escpos';
import {openWhatsAppChat} from '../../../src/services/share.service';
import {createShareStandIn} from '../../../dev/stand-ins/share';

export async function runProbe() {
  const item = {
    type: 'item',
    name: 'Café ½ – 🍞\x1bp',
    quantity: '2',
    unitPrice: '17.500',
    amount: '35.000',
  };
  const share = createShareStandIn();
  await openWhatsAppChat(
    {share: share.device},
    {phone: '+6281234567890', text: 'Roti & Teh 🍞'},
  );
  return {
    receipt: String.fromCharCode(...encodeDocument({blocks: [item]}, 58)),
    base64DrawerKick: toBase64(DRAWER_KICK_COMMAND),
    chatUrl: share.controls.getLog()[0].url,
  };
}

export const expected = {
  receipt: [
    '\x1b@\x1c.\x1bM\x00\x1bt\x00',
    'Cafe 1/2 - p\n',
    '  2 x 17.500              35.000\n',
    '\n\n\n\n',
  ].join(''),
  base64DrawerKick: 'G3AAMvo=',
  chatUrl: 'https://wa.me/6281234567890?text=Roti%20%26%20Teh%20%F0%9F%8D%9E',
};
