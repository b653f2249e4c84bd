import {Platform, Vibration} from 'react-native';
import type {ScanFeedback} from '../scan-feedback';

const SINGLE_PULSE_MS = 40;
// Android alternates pauses and pulses. iOS has a fixed pulse and takes pauses.
const DOUBLE_PULSE_PATTERN =
  Platform.OS === 'android' ? [0, 150, 100, 150] : [0, 500];

export const scanFeedback: ScanFeedback = {
  signalScan(outcome) {
    Vibration.vibrate(
      outcome === 'accepted' ? SINGLE_PULSE_MS : DOUBLE_PULSE_PATTERN,
    );
  },
};
