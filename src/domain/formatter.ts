import {toBusinessDay} from './day';
import {formatDateTime, formatDay, formatTime} from './format-date';
import {formatMoney, formatPercent, formatQuantity} from './format-number';
import type {
  BasisPoints,
  Currency,
  Day,
  DayRange,
  Language,
  Money,
  Quantity,
} from '../models/common.model';

export interface StoreFormat {
  currency: Currency;
  utcOffsetMinutes: number;
}

export function createFormatter(
  {currency, utcOffsetMinutes}: StoreFormat,
  language: Language,
) {
  return {
    currency,
    utcOffsetMinutes,
    language,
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

export type StoreFormatter = ReturnType<typeof createFormatter>;
