import {
  createContext,
  useContext,
  useMemo,
  type PropsWithChildren,
} from 'react';
import {useTranslation} from 'react-i18next';
import {createFormatter, type StoreFormat} from '../domain/formatter';

interface FormatSettings extends StoreFormat {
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

export type Formatter = ReturnType<typeof useFormat>;

/** Returns formatters for the store's currency and offset and the language. */
export function useFormat() {
  const settings = useContext(FormatContext);
  const language = useTranslation().i18n.language === 'en' ? 'en' : 'id';
  return useMemo(
    () => ({
      ...createFormatter(settings, language),
      getNow: settings.getNow ?? Date.now,
    }),
    [settings, language],
  );
}
