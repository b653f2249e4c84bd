import {toBase64} from '@exodus/bytes/base64.js';
import {useImperativeHandle} from 'react';
import {CommonResolutions, usePhotoOutput} from 'react-native-vision-camera';
import type {PhotoViewProps} from '../../camera';
import {CameraPreview} from './camera-preview';
import {compressPhoto} from './compress-photo';

export function PhotoView({ref, isActive, onError}: PhotoViewProps) {
  const output = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const photo = await output.capturePhoto({}, {});
        try {
          // Unlike loading a saved file, toImageAsync applies the rotation.
          return toBase64(await compressPhoto(await photo.toImageAsync()));
        } finally {
          photo.dispose();
        }
      },
    }),
    [output],
  );

  return (
    <CameraPreview output={output} isActive={isActive} onError={onError} />
  );
}
