import {REFUSAL_CODES} from '../models/api.model';
import {englishMessages} from './en';
import {indonesianMessages} from './id';

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

// A singular may spell its count out, so `count` is not compared.
function getPlaceholdersByKey(messages) {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, text]) => [
      key,
      new Set(text.match(/{{(?!count}})\w+}}/g)),
    ]),
  );
}

test('both languages use the same placeholders', () => {
  expect(getPlaceholdersByKey(englishMessages)).toEqual(
    getPlaceholdersByKey(indonesianMessages),
  );
});

test('every plural has both forms', () => {
  const keys = flattenMessages(indonesianMessages).map(([key]) => key);
  const getStems = suffix =>
    keys
      .filter(key => key.endsWith(suffix))
      .map(key => key.slice(0, -suffix.length))
      .sort();
  expect(getStems('_one')).toEqual(getStems('_other'));
});

function listErrorCodes() {
  return Object.values(indonesianMessages).flatMap(area =>
    Object.keys(area.errors ?? {}),
  );
}

test.each(REFUSAL_CODES)('the refusal code %s has a message', code => {
  expect(listErrorCodes()).toContain(code);
});

test('no error code is defined in two areas', () => {
  const codes = listErrorCodes();
  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual(
    [],
  );
});
