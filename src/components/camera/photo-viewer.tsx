import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDisclosure} from '../../hooks/use-disclosure';
import {AppText} from '../base/app-text';
import {Icon} from '../base/icon';
import {Touchable} from '../base/touchable';
import {IconButton} from '../controls/button';
import {AppModal} from '../overlays/app-modal';

export const THUMBNAIL_CLASS =
  'h-[100px] w-[100px] items-center justify-center gap-1 overflow-hidden rounded-card';

interface PhotoViewerProps {
  uri: string;
  label: string;
  onClose(): void;
}

/** A full-screen photo, open while mounted. */
export function PhotoViewer({uri, label, onClose}: PhotoViewerProps) {
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <AppModal label={label} onClose={onClose}>
      <View
        className="flex-1 bg-viewfinder"
        style={{paddingTop: top, paddingBottom: bottom}}>
        <View className="flex-row items-center gap-2 py-2 pl-4 pr-2">
          <AppText
            variant="heading"
            tone="onFill"
            numberOfLines={1}
            className="flex-1">
            {label}
          </AppText>
          <IconButton
            isOnFill
            icon="close"
            label={t('actions.close')}
            onPress={onClose}
          />
        </View>
        <Image
          accessible
          aria-label={label}
          source={{uri}}
          resizeMode="contain"
          className="flex-1"
        />
      </View>
    </AppModal>
  );
}

interface PhotoThumbnailProps {
  /** Absent while the photo is not on this phone. */
  uri: string | null | undefined;
  label: string;
}

/** Opens its photo in a PhotoViewer when pressed. */
export function PhotoThumbnail({uri, label}: PhotoThumbnailProps) {
  const {t} = useTranslation();
  const viewer = useDisclosure();
  if (!uri) {
    return (
      <View className={`${THUMBNAIL_CLASS} bg-raised`}>
        <Icon name="cloud-download-outline" size={24} tone="muted" />
        <AppText variant="caption" tone="muted" className="text-center">
          {t('photos.missing')}
        </AppText>
      </View>
    );
  }
  return (
    <>
      <Touchable
        aria-label={label}
        onPress={viewer.open}
        className={`${THUMBNAIL_CLASS} bg-raised`}>
        <Image source={{uri}} className="h-full w-full" />
      </Touchable>
      {viewer.isOpen && (
        <PhotoViewer uri={uri} label={label} onClose={viewer.close} />
      )}
    </>
  );
}
