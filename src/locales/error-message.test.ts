import {AppError} from '../utils/app-error';
import {getErrorMessage} from './error-message';
import {i18n} from './index';

test('an AppError is translated from any area, with its params', () => {
  i18n.addResource('en', 'till', 'errors.exampleLimit', 'At most {{max}}.');
  const error = new AppError('exampleLimit', 'lineCount > max', {max: 5});
  expect(getErrorMessage(error, 'en')).toBe('At most 5.');
});

test('an error code is translated into the given language', () => {
  expect(getErrorMessage('required', 'id')).toBe('Wajib diisi.');
});

test.each([
  new TypeError('undefined is not a function'),
  new AppError('untranslatedCode', 'Technical message'),
  'Invalid input: expected string',
  '',
  undefined,
])('%p gets the general message', error => {
  expect(getErrorMessage(error, 'en')).toBe('Something went wrong. Try again.');
});
