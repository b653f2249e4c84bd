import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '../locales/error-message';

/** Returns a function that translates a thrown value or an error code. */
export function useErrorMessage() {
  const {language} = useTranslation().i18n;
  return useCallback(
    (error: unknown, fallbackCode?: string) =>
      getErrorMessage(error, language, fallbackCode),
    [language],
  );
}
