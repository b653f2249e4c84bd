import {createDeviceCode} from './device-code';

test.each([
  [0, 'A'],
  [25, 'Z'],
  [26, 'AA'],
  [27, 'AB'],
  [701, 'ZZ'],
  [702, 'AAA'],
])('device index %i has code %s', (deviceIndex, expectedCode) => {
  expect(createDeviceCode(deviceIndex)).toBe(expectedCode);
});
