jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The drawer's dependency reads this deprecated export when it is imported.
const printWarning = console.warn;
console.warn = (message, ...values) => {
  if (!String(message).startsWith('InteractionManager has been deprecated')) {
    printWarning(message, ...values);
  }
};
