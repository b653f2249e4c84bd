/**
 * - `requestable`: not granted, and the system prompt can still be shown.
 * - `blocked`: denied, and only the system settings can change that.
 * - `unavailable`: the phone lacks the hardware.
 */
export type PermissionState =
  'granted' | 'requestable' | 'blocked' | 'unavailable';
