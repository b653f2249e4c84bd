import {createFormatter, type StoreFormatter} from '../domain/formatter';
import {assertPermission} from '../domain/permissions';
import type {Language} from '../models/common.model';
import {
  DEFAULT_SETTINGS,
  SETTINGS_ID,
  type SettingsFields,
  type StoreSettings,
} from '../models/settings.model';
import {TABLES} from '../storage/tables';
import {AppError} from '../utils/app-error';
import {commitRecords, createPatches} from './records';
import type {StoreContext} from './store-context';

const UNLOADED_SETTINGS: StoreSettings = {
  ...DEFAULT_SETTINGS,
  id: SETTINGS_ID,
  rev: 0,
};

export function getSettings({view}: StoreContext): StoreSettings {
  return view.getTable(TABLES.settings).get(SETTINGS_ID) ?? UNLOADED_SETTINGS;
}

export function createStoreFormatter(
  context: StoreContext,
  language: Language,
): StoreFormatter {
  const {currency} = getSettings(context);
  return createFormatter(
    {currency, utcOffsetMinutes: context.utcOffsetMinutes},
    language,
  );
}

/** Amounts do not carry their currency, so it is fixed once the store has any. */
export function isCurrencyLocked({view}: StoreContext): boolean {
  const tables = [
    TABLES.products,
    TABLES.receiptRanges,
    TABLES.customerDebts,
    TABLES.openingBalances,
    TABLES.otherCash,
  ];
  return tables.some(table => view.getTable<unknown>(table).size > 0);
}

export async function updateSettings(
  context: StoreContext,
  fields: Partial<SettingsFields>,
): Promise<void> {
  assertPermission(context.access, 'owner');
  const patches = createPatches(
    context,
    'settings',
    getSettings(context),
    fields,
  );
  if (patches.some(patch => patch.set.currency) && isCurrencyLocked(context)) {
    throw new AppError(
      'currencyLocked',
      `Cannot set currency=${fields.currency} in a store that has amounts`,
    );
  }
  await commitRecords(context, patches);
}
