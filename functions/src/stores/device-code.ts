const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Returns A for `deviceIndex` 0, Z for 25, AA for 26, and so on. */
export function createDeviceCode(deviceIndex: number): string {
  const prefixIndex = Math.floor(deviceIndex / LETTERS.length) - 1;
  const prefix = prefixIndex < 0 ? '' : createDeviceCode(prefixIndex);
  return prefix + LETTERS.charAt(deviceIndex % LETTERS.length);
}
