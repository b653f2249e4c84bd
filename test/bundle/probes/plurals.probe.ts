import {i18n, NAMESPACES} from '../../../src/locales';

function listPluralKeys(messages: object, prefix: string): string[] {
  return Object.entries(messages).flatMap(([key, value]) => {
    if (typeof value === 'object') {
      return listPluralKeys(value, `${prefix}${key}.`);
    }
    return key.endsWith('_other') ? prefix + key.replace(/_other$/, '') : [];
  });
}

function selectsForm(key: string, lng: string, count: number): boolean {
  const formKey = `${key}_${count === 1 ? 'one' : 'other'}`;
  return i18n.t(key, {lng, count}) === i18n.t(formKey, {lng, replace: {count}});
}

export function runProbe() {
  const pluralKeys = NAMESPACES.flatMap(namespace =>
    listPluralKeys(i18n.getResourceBundle('id', namespace), `${namespace}:`),
  );
  return {
    hasPluralKeys: pluralKeys.length > 0,
    keysWithWrongForm: pluralKeys.filter(key =>
      ['id', 'en'].some(language =>
        [1, 2].some(count => !selectsForm(key, language, count)),
      ),
    ),
  };
}

export const expected = {hasPluralKeys: true, keysWithWrongForm: []};
