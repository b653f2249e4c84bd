import type {storesMessages as indonesian} from '../id/stores';

export const storesMessages: typeof indonesian = {
  profile: 'Store Profile',
  addStore: 'Add store',
  addStoreHint:
    'Each store has its own products, stock and cash books. Creating one needs the internet.',
  create: 'Create store',
  saved: 'Store profile saved.',
  switcher: {
    title: 'Switch store',
    open: 'Switch store: {{storeName}}',
  },
  firstStore: {
    title: 'Create your store',
    subtitle: 'A name is all it needs. The rest can wait.',
    employeeHint: 'An employee? Ask the owner to invite {{email}}.',
    checkInvitation: 'Check for an invitation',
  },
  noAccess: {
    title: 'Your access is switched off',
    message:
      '{{email}} no longer has access to any store. Ask the owner to switch it back on.',
    checkAgain: 'Check again',
    createOwn: 'Create my own store',
    stillNone: 'No store has given you access yet.',
    unsent_one:
      '{{count}} record has not reached the store and is kept on this phone. Do not remove the app.',
    unsent_other:
      '{{count}} records have not reached the store and are kept on this phone. Do not remove the app.',
  },
  sections: {
    receipt: 'On the receipt',
    tax: 'Tax',
    till: 'Till',
  },
  fields: {
    name: 'Store name',
    namePlaceholder: 'Such as Corner Grocery',
    address: 'Address',
    phone: 'Phone number',
    receiptFooter: 'Receipt footer',
    receiptFooterPlaceholder: 'Such as Thank you for shopping',
    ownerName: 'Your name',
    ownerNameHint: 'Shown as the cashier’s name on receipts.',
    taxRate: 'Tax rate',
    taxRateHint: 'Leave it at 0 if the store collects no tax.',
    taxName: 'Tax name',
    taxNamePlaceholder: 'Such as VAT or GST',
    taxIncluded: 'Prices include tax',
    taxIncludedHint: 'Tax is part of the price, not added to it.',
    currency: 'Currency',
    currencyHint: 'It cannot be changed once there is a product.',
    currencyFixedHint:
      'It cannot be changed, because the store already has prices.',
    cashRounding: 'Cash rounding',
    cashRoundingHint: 'Only for cash payments, and printed on the receipt.',
    shifts: 'Use shifts',
    shiftsHint:
      'Cashiers enter an opening float and count the drawer at closing.',
  },
  cashRounding: {
    '0': 'No rounding',
    '100': 'To the nearest Rp100',
    '500': 'Down to Rp500',
    '1000': 'Down to Rp1.000',
  },
  currencies: {
    IDR: 'Rupiah (IDR)',
    USD: 'US dollar (USD)',
    SGD: 'Singapore dollar (SGD)',
    MYR: 'Malaysian ringgit (MYR)',
    EUR: 'Euro (EUR)',
  },
  errors: {
    tooManyStores: 'One account can create at most {{limit}} stores.',
    storeUnavailable: 'You no longer have access to this store.',
  },
};
