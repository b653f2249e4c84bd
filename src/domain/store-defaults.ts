import type {Envelope, Language} from '../models/common.model';
import type {PatchRecord} from '../models/record.model';
import {
  BANK_BOOK_ID,
  CASH_BOOK_ID,
  CASH_METHOD_ID,
  SETTINGS_ID,
  type SettingsFields,
} from '../models/settings.model';

// These become the store's own data, which the owner can rename.
const NAMES = {
  id: {
    cashBook: 'Kas',
    bankBook: 'Bank',
    cash: 'Tunai',
    transfer: 'Transfer',
    qris: 'QRIS',
    card: 'Kartu',
  },
  en: {
    cashBook: 'Cash',
    bankBook: 'Bank',
    cash: 'Cash',
    transfer: 'Transfer',
    qris: 'QRIS',
    card: 'Card',
  },
};

/**
 * The records that a new store starts with: its settings, two books and the
 * usual methods. Their ids are fixed, so writing them twice adds nothing.
 */
export function createInitialRecords(
  envelope: Omit<Envelope, 'id'>,
  settings: Partial<SettingsFields>,
  language: Language,
): PatchRecord[] {
  const names = NAMES[language];
  const createHeader = <Kind extends string>(kind: Kind, recordId: string) => ({
    ...envelope,
    kind,
    id: `initial-${kind}-${recordId}`,
    recordId,
    rev: 1,
  });
  return [
    {...createHeader('settings', SETTINGS_ID), set: settings},
    {...createHeader('cashBook', CASH_BOOK_ID), set: {name: names.cashBook}},
    {...createHeader('cashBook', BANK_BOOK_ID), set: {name: names.bankBook}},
    ...([CASH_METHOD_ID, 'transfer', 'qris', 'card'] as const).map(type => ({
      ...createHeader('paymentMethod', type),
      set: {
        name: names[type],
        type,
        active: type !== 'card',
        cashBookId: type === 'cash' ? CASH_BOOK_ID : BANK_BOOK_ID,
      },
    })),
  ];
}
