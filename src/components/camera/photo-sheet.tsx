import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevices} from '../../context/devices.context';
import type {PhotoViewHandle} from '../../devices/camera';
import {Button} from '../controls/button';
import {Sheet} from '../overlays/sheet';
import {CameraFrame} from './camera-frame';

interface PhotoSheetProps {
  /** The sheet closes once this resolves. */
  onCapture(base64Jpeg: string): unknown;
  onClose(): void;
}

export function PhotoSheet({onCapture, onClose}: PhotoSheetProps) {
  const {t} = useTranslation();
  const {camera} = useDevices();
  const photoViewRef = useRef<PhotoViewHandle>(null);

  async function capturePhoto() {
    if (photoViewRef.current) {
      await onCapture(await photoViewRef.current.capturePhoto());
      onClose();
    }
  }

  return (
    <Sheet title={t('photos.add')} icon="camera-outline" onClose={onClose}>
      <CameraFrame height={420}>
        {onError => (
          <>
            <camera.PhotoView ref={photoViewRef} isActive onError={onError} />
            <Button
              icon="camera"
              label={t('photos.capture')}
              className="absolute bottom-4 min-w-44 self-center"
              onPress={capturePhoto}
            />
          </>
        )}
      </CameraFrame>
    </Sheet>
  );
}
