import type {CameraOutput} from 'react-native-vision-camera';

/** Calls `onFrame` with the codes in each frame: ML Kit or AVFoundation. */
export function useCodeOutput(
  onFrame: (codes: string[]) => void,
  onError: (error: Error) => void,
): CameraOutput;
