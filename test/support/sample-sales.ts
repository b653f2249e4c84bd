import {saveCustomer} from '../../src/services/customer.service';
import {createProduct} from '../../src/services/product.service';
import {updateSettings} from '../../src/services/settings.service';
import {sellProducts} from './sell';

export function createCustomer(context, fields = {}) {
  return saveCustomer(context, {
    name: 'Bu Sari',
    phone: '+6281234567890',
    ...fields,
  });
}

/** Sells one unit of a new product, by default for exact cash. */
export async function sellForAmount(context, amount, saleFields = {}) {
  const productId = await createProduct(context, {
    name: 'Roti & Teh',
    sellPrice: amount,
  });
  return sellProducts(context, [[productId, 1000]], {
    tenders: [{methodId: 'cash', amount}],
    ...saleFields,
  });
}

export function sellOnCredit(context, customerId, amount, saleFields = {}) {
  return sellForAmount(context, amount, {
    customerId,
    tenders: [],
    ...saleFields,
  });
}

/**
 * A sale with an extra unit, a line sold by money, a changed price, a typed
 * line, both discounts, a note, tax, rounding and a split payment.
 */
export async function sellWithEveryFeature(context, saleFields = {}) {
  await updateSettings(context, {
    name: 'Toko Uji',
    address: 'Jl. Melati 5, Bandung',
    phone: '+6281122334455',
    receiptFooter: 'Terima kasih',
    taxRate: 1100,
    taxName: 'PPN',
    cashRounding: 100,
  });
  const noodlesId = await createProduct(context, {
    name: 'Mi Goreng',
    unit: 'pcs',
    sellPrice: 3500,
  });
  const riceId = await createProduct(context, {
    name: 'Beras',
    unit: 'kg',
    sellPrice: 14_000,
    taxExempt: true,
  });
  return sellProducts(
    context,
    [
      [
        noodlesId,
        2000,
        {
          unit: 'dus',
          unitFactor: 40_000,
          price: 120_000,
          listPrice: 125_000,
          discount: {type: 'amount', amount: 5000},
          note: 'Antar sore',
        },
      ],
      [riceId, 714, {fixedAmount: 10_000}],
      [
        noodlesId,
        1000,
        {productId: null, name: 'Ongkos kirim', unit: '', price: 5000},
      ],
    ],
    {
      discount: {type: 'percent', rate: 100},
      tenders: [
        {methodId: 'qris', amount: 200_000},
        {methodId: 'cash', amount: 100_000},
      ],
      ...saleFields,
    },
  );
}
