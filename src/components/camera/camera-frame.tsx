import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDevices} from '../../context/devices.context';
import {useCameraPermission} from '../../hooks/use-camera-permission';
import {Spinner} from '../base/spinner';
import {Banner} from '../feedback/banner';

interface CameraFrameProps {
  height: number;
  /** Renders a camera view, once the permission is granted. */
  children(onError: (error: Error) => void): ReactNode;
}

/** Shows a camera view, or why there is none and how to get it. */
export function CameraFrame({height, children}: CameraFrameProps) {
  const {t} = useTranslation();
  const {systemSettings} = useDevices();
  const [error, setError] = useState<Error>();
  const {permission, requestPermission} = useCameraPermission(setError);

  function restartCamera() {
    setError(undefined);
    return requestPermission();
  }

  if (error) {
    return (
      <Banner
        tone="negative"
        message={t('camera.failed')}
        action={{label: t('actions.retry'), onPress: restartCamera}}
      />
    );
  }
  if (permission === 'unavailable') {
    return <Banner tone="caution" message={t('camera.unavailable')} />;
  }
  if (permission === 'blocked' || permission === 'requestable') {
    const action =
      permission === 'blocked'
        ? {
            label: t('actions.openSettings'),
            onPress: () => systemSettings.openAppSettings(),
          }
        : {label: t('camera.allow'), onPress: requestPermission};
    return (
      <Banner
        tone="caution"
        icon="camera"
        title={t('camera.deniedTitle')}
        message={t('camera.deniedMessage')}
        action={action}
      />
    );
  }
  return (
    <View
      className="overflow-hidden rounded-stat bg-viewfinder"
      style={{height}}>
      {permission === 'granted' ? (
        children(setError)
      ) : (
        <Spinner tone="onFill" className="flex-1" />
      )}
    </View>
  );
}
