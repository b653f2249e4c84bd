import type {ItemBlock, PrintDocument} from '../../src/domain/print-document';

export const SAMPLE_RECEIPT: PrintDocument = {
  blocks: [
    {type: 'text', text: 'Toko Contoh', align: 'center', emphasis: 'title'},
    {type: 'text', text: 'Jl. Melati 12, Bandung', align: 'center'},
    {type: 'text', text: '', align: 'center'},
    {type: 'field', label: 'No.', value: 'A1-0042'},
    {type: 'rule'},
    {
      type: 'item',
      name: 'Roti & Teh – Paket Sarapan Café Istimewa 🍞',
      quantity: '2',
      unitPrice: '17.500',
      amount: '35.000',
      adjustments: [{label: 'Diskon', amount: '−5.000'}],
      note: 'Tanpa gula',
    },
    {type: 'rule'},
    {type: 'amount', label: 'Total', amount: 'Rp30.000', emphasis: 'strong'},
    {type: 'text', text: 'Terima kasih\n\nSampai jumpa', align: 'center'},
  ],
};

export function createLongReceipt(itemCount: number): PrintDocument {
  const items = Array.from({length: itemCount}, (_, index): ItemBlock => ({
    type: 'item',
    name: `Produk ${index + 1}`,
    quantity: '1',
    unitPrice: '1.000',
    amount: '1.000',
  }));
  return {
    blocks: [
      ...items,
      {
        type: 'amount',
        label: 'Total',
        amount: `Rp${itemCount}.000`,
        emphasis: 'strong',
      },
    ],
  };
}
