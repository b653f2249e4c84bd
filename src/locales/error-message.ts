import {AppError} from '../utils/app-error';
import {i18n, NAMESPACES} from './index';

/**
 * Translates an AppError or an error code from the `errors` block of any area.
 * Any other value gets the text of `fallbackCode`, never its technical message.
 */
export function getErrorMessage(
  error: unknown,
  language: string,
  fallbackCode = 'unknown',
): string {
  const code = error instanceof AppError ? error.code : error;
  const codes =
    typeof code === 'string' ? [code, fallbackCode] : [fallbackCode];
  return i18n.t(
    codes.map(candidate => `errors.${candidate}`),
    {
      ...(error instanceof AppError && error.params),
      lng: language,
      ns: NAMESPACES,
      nsSeparator: false,
      defaultValue: i18n.t('errors.unknown', {lng: language}),
    },
  );
}
