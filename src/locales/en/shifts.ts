import type {shiftsMessages as indonesian} from '../id/shifts';

export const shiftsMessages: typeof indonesian = {
  titles: {
    shift: 'Shift',
    count: 'Cash Count',
    detail: 'Shift Summary',
  },
  lock: {
    title: 'Who is at the till?',
    subtitle: 'Tap your name, then enter your PIN.\nNo internet needed.',
    unsent: '{{unsentCount}} not sent',
    addCashier: 'Add a cashier',
    ownerSignIn: 'Owner? Sign in by email',
    forgotPin: 'Forgot your PIN?',
    resetTitle: 'Sign in again to reset your PIN',
    resetMessage:
      'You need the internet and a code that we send to {{email}}. Your cart and sales are kept.',
    remove: 'Remove from this phone',
    removeTitle: 'Remove {{name}} from this phone?',
    removeMessage:
      'Their sales are kept. To come back they need the internet and a code from their email.',
    removeUnsent:
      '{{name}} has records that are not sent yet. Connect to the internet first.',
  },
  pin: {
    enter: 'Enter your PIN',
    enterCurrent: 'Enter your current PIN',
    createTitle: 'Choose a PIN, {{name}}',
    createSubtitle:
      '{{length}} digits that open your account when this phone is shared.',
    repeatTitle: 'Repeat the PIN',
    repeatSubtitle:
      'Keep it to yourself: every sale is recorded under your name.',
    progress: 'PIN: {{digitCount}} of {{length}} digits',
    change: 'Change PIN',
    changed: 'Your PIN has been changed.',
  },
  switch: {
    action: 'Switch cashier',
    confirm: 'Switch anyway',
    openShiftTitle: 'Your shift is still open',
    openShiftMessage:
      'Cash that the next cashier takes is not part of your shift. If you are handing over the drawer, close your shift first.',
    ownerMessage:
      'An owner signs out before a cashier takes over, which takes cost and profit off this phone. To sign in again you will need the internet and a code from your email.',
  },
  none: {
    title: 'No shift is open',
    message:
      'Open one, so that the cash in the drawer can be checked at closing.',
  },
  banner: {
    stale: 'Open since {{day}}',
  },
  badge: {
    cashOnHand: 'Cash on hand',
    drawer: 'Cash drawer',
    since: 'Shift since {{time}}',
    float: 'Float {{amount}}',
  },
  open: {
    title: 'Open shift',
    subtitle: 'Count the cash in the drawer.',
    hint: 'Enter 0 if the drawer is empty.',
    lastFloat: 'Same as last time: {{amount}}',
    submit: 'Start shift',
  },
  current: {
    since: 'Since {{time}}',
    blindHint: 'The expected cash shows after your count.',
  },
  movement: {
    title: 'Cash in and out',
    entriesHint:
      'Leave out what you have already recorded as cash income or an expense.',
    in: {
      title: 'Cash in',
      subtitle: 'Cash put into the drawer, apart from sales.',
      reasons: {
        change: 'More change',
        owner: 'From the owner',
      },
    },
    out: {
      title: 'Cash out',
      subtitle: 'Cash taken from the drawer.',
      reasons: {
        owner: 'Handed to the owner',
        supplies: 'Shop supplies',
        supplier: 'Paid a supplier',
      },
    },
  },
  count: {
    hint: 'Count all the cash in the drawer, including the opening float.',
    recountHint: 'The first count stays on the shift summary.',
    banknotes: 'Banknotes',
    coins: 'Coins',
    pieces: 'Number of {{amount}}',
    otherAmount: 'Other cash',
    otherAmountHint: 'Mixed coins, or any cash that you did not count above.',
    submit: 'Finish counting',
    again: 'Count again',
  },
  close: {
    action: 'Close shift',
    title: 'Close the shift with {{amount}}?',
    message: 'This count is saved, then compared with the expected cash.',
  },
  status: {
    open: 'Open',
    balanced: 'Balanced',
    short: 'Short',
    over: 'Over',
    recounted: 'Recounted',
  },
  result: {
    balanced: 'The drawer is right',
    short: 'The drawer is short',
    over: 'The drawer is over',
    corrected:
      'A record was corrected or arrived after the close. At the close, {{amount}} was expected.',
  },
  note: {
    title: 'Shift note',
    subtitle: 'For example, what caused a difference.',
    add: 'Add a note',
    edit: 'Edit the note',
  },
  history: {
    title: 'Shift history',
    report: 'Report',
    empty: 'Closed shifts will appear here.',
  },
  booking: {
    title: 'Cash book entries',
    difference: 'Cash difference',
    action: 'Book it',
    booked: 'Booked',
    outdated: 'Booked as {{amount}}',
    titles: {
      income: 'Book as income',
      expense: 'Book as expense',
    },
    movementHint:
      'This changes profit. Do not book cash that only changed hands, or that is already recorded as a purchase.',
    cancel: 'Undo the booking',
    obsoleteTitle: 'There is no difference any more',
    obsoleteMessage:
      'Undo its booking, so that the cash book and profit are right again.',
  },
  paper: {
    title: 'SHIFT SUMMARY',
    difference: 'Difference ({{result}})',
  },
  report: {
    shiftsTitle: 'Shifts',
    employeesTitle: 'Staff Shifts',
    grouping: 'Report view',
    byShift: 'By shift',
    byEmployee: 'By employee',
  },
  fields: {
    booked: 'Booked difference',
    card: 'Card',
    cashExpenses: 'Expenses',
    cashIn: 'Cash in',
    cashIncome: 'Other income',
    cashOut: 'Cash out',
    cashRefunds: 'Cash refunds',
    cashRepayments: 'Debt payments',
    cashSales: 'Cash sales',
    closedAt: 'Closed',
    closedBy: 'Closed by',
    counted: 'Counted',
    device: 'Phone code',
    difference: 'Difference',
    discount: 'Discounts',
    employee: 'Cashier',
    expected: 'Expected',
    expectedAtClose: 'Expected at the close',
    firstCount: 'First count',
    note: 'Note',
    openedAt: 'Opened',
    openingFloat: 'Opening float',
    other: 'Other non-cash',
    otherCash: 'Purchases, capital, transfers',
    priceChange: 'Price changes',
    priceChangeCount: 'Prices changed',
    qris: 'QRIS',
    returnCount: 'Return count',
    returned: 'Returns',
    revenue: 'Revenue',
    saleCount: 'Sale count',
    salesTotal: 'Sales',
    shiftCount: 'Shift count',
    shortage: 'Cash short',
    status: 'Status',
    surplus: 'Cash over',
    transfer: 'Transfer',
  },
  errors: {
    pinInvalid: 'A PIN has 4 digits.',
    pinTooSimple:
      'Too easy to guess. Avoid a repeated digit or a run such as 1234.',
    pinMismatch: 'The two PINs differ. Start again.',
    pinNotSet: 'This account has no PIN yet. Sign in by email.',
    pinRequired: 'To add another person, choose Switch cashier in the menu.',
    pinWait: 'Too many wrong PINs. Try again in {{seconds}} s.',
    wrongPin: 'Wrong PIN. Try again.',
    shiftsDisabled: 'This store does not use shifts.',
    shiftAlreadyOpen: 'Your shift is already open.',
    shiftClosed: 'This shift is already closed.',
    shiftOpen: 'Close this shift first.',
    recountExpired:
      'This shift can no longer be counted again. Add a note instead.',
    nothingToBook: 'There is nothing to book.',
  },
};
