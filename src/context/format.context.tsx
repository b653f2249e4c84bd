import {
  createContext,
  useContext,
  useMemo,
  type PropsWithChildren,
} from 'react';
import {useTranslation} from 'react-i18next';
import {toBusinessDay} from '../domain/day';
import {formatDateTime, formatDay, formatTime} from '../domain/format-date';
import {
  formatMoney,
  formatPercent,
  formatQuantity,
} from '../domain/format-number';
import type {
  BasisPoints,
  Currency,
  Day,
  DayRange,
  Language,
  Money,
  Quantity,
} from '../models/common.model';

interface FormatSettings {
  currency: Currency;
  utcOffsetMinutes: number;
  /** Returns the current time, corrected for a wrong phone clock. */
  getNow?: () => number;
}

// Outside a store, amounts are in rupiah and times are in the phone's zone.
const FormatContext = createContext<FormatSettings>({
  currency: 'IDR',
  utcOffsetMinutes: -new Date().getTimezoneOffset(),
});

export function FormatProvider({
  getNow,
  currency,
  utcOffsetMinutes,
  children,
}: PropsWithChildren<FormatSettings>) {
  const settings = useMemo(
    () => ({currency, utcOffsetMinutes, getNow}),
    [currency, utcOffsetMinutes, getNow],
  );
  return <FormatContext value={settings}>{children}</FormatContext>;
}

function createFormatter(
  {currency, utcOffsetMinutes, getNow = Date.now}: FormatSettings,
  language: Language,
) {
  return {
    currency,
    utcOffsetMinutes,
    language,
    getNow,
    formatMoney: (amount: Money) => formatMoney(amount, currency),
    formatQuantity: (quantity: Quantity, unit = '') =>
      `${formatQuantity(quantity, language)} ${unit}`.trim(),
    formatPercent: (rate: BasisPoints) => `${formatPercent(rate, language)}%`,
    formatDay: (day: Day, pattern?: string) =>
      formatDay(day, language, pattern),
    formatDayRange: ({from, to}: DayRange) =>
      from === to
        ? formatDay(from, language)
        : `${formatDay(from, language)} – ${formatDay(to, language)}`,
    formatDate: (at: number) =>
      formatDay(toBusinessDay(at, utcOffsetMinutes), language),
    formatTime: (at: number) => formatTime(at, utcOffsetMinutes, language),
    formatDateTime: (at: number) =>
      formatDateTime(at, utcOffsetMinutes, language),
  };
}

export type Formatter = ReturnType<typeof createFormatter>;

/** Returns formatters for the store's currency and offset and the language. */
export function useFormat(): Formatter {
  const settings = useContext(FormatContext);
  const language = useTranslation().i18n.language === 'en' ? 'en' : 'id';
  return useMemo(
    () => createFormatter(settings, language),
    [settings, language],
  );
}
