import {
  createContext,
  useContext,
  useMemo,
  type PropsWithChildren,
} from 'react';
import {useTranslation} from 'react-i18next';
import {createFormatter, type StoreFormat} from '../domain/formatter';
import type {Language} from '../models/common.model';

interface FormatSettings extends StoreFormat {
  /** Returns the current time, corrected for a wrong phone clock. */
  getNow?: () => number;
}

export type Formatter = ReturnType<typeof createClockFormatter>;

/** Outside a store, amounts are in rupiah and times are in the phone's zone. */
export const PHONE_FORMAT: StoreFormat = {
  currency: 'IDR',
  utcOffsetMinutes: -new Date().getTimezoneOffset(),
};

function createClockFormatter(
  {getNow = Date.now, ...format}: FormatSettings,
  language: Language,
) {
  return {...createFormatter(format, language), getNow};
}

const FormatContext = createContext(createClockFormatter(PHONE_FORMAT, 'id'));

export function FormatProvider({
  getNow,
  currency,
  utcOffsetMinutes,
  children,
}: PropsWithChildren<FormatSettings>) {
  // Not in `useFormat`: each caller of `useTranslation` copies the i18n instance when it mounts.
  const language = useTranslation().i18n.language === 'en' ? 'en' : 'id';
  const formatter = useMemo(
    () => createClockFormatter({currency, utcOffsetMinutes, getNow}, language),
    [currency, utcOffsetMinutes, getNow, language],
  );
  return <FormatContext value={formatter}>{children}</FormatContext>;
}

/** Returns formatters for the store's currency and offset and the language. */
export function useFormat(): Formatter {
  return useContext(FormatContext);
}
