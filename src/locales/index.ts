import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {englishMessages} from './en';
import {indonesianMessages} from './id';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof indonesianMessages;
  }
}

type Namespace = keyof typeof indonesianMessages;

export const NAMESPACES = Object.keys(indonesianMessages) as Namespace[];

export const i18n = createInstance();

// Hermes has no Intl.PluralRules, so i18next applies the English rule to every
// language. Indonesian plurals therefore need both `_one` and `_other`.
i18n.use(initReactI18next).init({
  resources: {id: indonesianMessages, en: englishMessages},
  lng: 'id',
  fallbackLng: 'id',
  ns: NAMESPACES,
  defaultNS: 'common',
  initAsync: false,
  interpolation: {escapeValue: false},
});
