import {StyleSheet} from 'react-native';
import {Camera, type CameraOutput} from 'react-native-vision-camera';

interface CameraPreviewProps {
  output: CameraOutput;
  isActive: boolean;
  onError(error: Error): void;
}

export function CameraPreview({output, isActive, onError}: CameraPreviewProps) {
  return (
    <Camera
      // Given a position, the session reports a missing camera to onError.
      device="back"
      // Android's default SurfaceView ignores clipping and overlapping views.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      isActive={isActive}
      outputs={[output]}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
