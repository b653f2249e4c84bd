import {AppError} from '../utils/app-error';

export const PIN_LENGTH = 4;
/** The wrong PIN with this number starts the first wait. */
const MAX_FREE_ATTEMPTS = 5;

const FIRST_WAIT_MS = 30_000;
const MAX_WAIT_MS = 10 * 60_000;
const DIGIT_SEQUENCES = ['0123456789', '9876543210'];

export function assertValidNewPin(pin: string): void {
  if (pin.length !== PIN_LENGTH || /\D/.test(pin)) {
    throw new AppError('pinInvalid', `pin is not ${PIN_LENGTH} digits`);
  }
  const isRepeatedDigit = new Set(pin).size === 1;
  const isSequence = DIGIT_SEQUENCES.some(digits => digits.includes(pin));
  if (isRepeatedDigit || isSequence) {
    throw new AppError('pinTooSimple', 'pin is a repeated digit or a sequence');
  }
}

/** The wait after `failureCount` consecutive wrong PINs. */
export function calculatePinWaitMs(failureCount: number): number {
  const doublingCount = failureCount - MAX_FREE_ATTEMPTS;
  return doublingCount < 0
    ? 0
    : Math.min(MAX_WAIT_MS, FIRST_WAIT_MS * 2 ** doublingCount);
}
