// Importing this file gives a test NativeWind's real styles.
import {readFileSync} from 'node:fs';
import {
  getWarnings,
  registerCSS,
  setupAllComponents,
} from 'react-native-css-interop/test';

const css = readFileSync(process.env.NATIVE_STYLES_PATH, 'utf8');

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, {inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-']});
});

afterEach(() => {
  const unsupportedClasses = Object.fromEntries(getWarnings());
  expect(unsupportedClasses).toEqual({});
});
