import type {settingsMessages as indonesian} from '../id/settings';

export const settingsMessages: typeof indonesian = {
  title: 'Settings',
  version: 'Lacinota version {{version}}',
  account: {
    ownerHint: 'Account and data export',
    cashierHint: 'Your account',
  },
  store: {
    title: 'Store',
    details: 'Store profile',
    detailsHint: 'Name, receipt, tax, rounding',
    qrisSaved: 'Shown at payment',
    qrisMissing: 'Not set up',
  },
  methods: {
    title: 'Payment methods',
    hint: 'Methods that are on appear at the till. Tap one to change its name or cash book.',
    add: 'Add method',
    edit: 'Edit method',
    paidInto: 'Cash book: {{bookName}}',
    off: 'Off',
    namePlaceholder: 'Such as GoPay or BCA',
    type: 'Type',
    typeHint: 'Only cash gives change.',
    cashBook: 'Cash book',
    cashBookHint: 'Payments from now on go into this book.',
    types: {
      cash: 'Cash',
      transfer: 'Bank transfer',
      qris: 'QRIS',
      card: 'Card',
      other: 'E-wallet or other',
    },
  },
  printer: {
    title: 'Receipt printer',
    device: 'Printer',
    notPaired: 'Not paired',
    paperWidth: 'Paper width',
    millimetres: '{{width}} mm',
    paperHints: {
      '58': 'Portable printers, 32 letters a line',
      '80': 'Counter printers, 48 letters a line',
    },
    autoPrint: 'Auto-print',
    autoPrintHint: 'Print a receipt after each sale',
    autoCut: 'Auto-cut',
    autoCutHint: 'For printers that have a cutter',
    drawerKick: 'Open cash drawer',
    drawerKickHint: 'After a cash sale',
  },
  picker: {
    title: 'Choose a printer',
    subtitle: 'Bluetooth receipt printers',
    searching: 'Looking for printers…',
    searchAgain: 'Search again',
    noneFound: 'No printer found',
    notListed: 'Is yours not listed?',
    pairFirst:
      'Turn it on and pair it in the phone’s Bluetooth settings first. The PIN is usually 0000 or 1234.',
    bringCloser:
      'Turn it on, bring it closer and search again. An iPhone needs a printer with Bluetooth LE.',
    openBluetooth: 'Open Bluetooth settings',
    shareInstead: 'Without a printer you can still share receipts.',
    testPrint: 'Test print',
    testPageMessage: 'The printer is ready',
    testSent:
      'Test page sent. If its lines do not fit the paper, change the paper width.',
    forget: 'Forget',
    forgetLabel: 'Forget printer',
  },
  display: {
    title: 'Display',
    language: 'Language',
    theme: 'Theme',
    themes: {
      system: 'Same as phone',
      light: 'Light',
      dark: 'Dark',
    },
  },
  errors: {
    lastActiveMethod: 'At least one payment method must stay on.',
    methodNameTaken: 'Another method already has this name.',
    methodBookArchived:
      'This method’s cash book is archived. Choose another one first.',
  },
};
