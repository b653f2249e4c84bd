import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDisclosure} from '../../hooks/use-disclosure';
import {AppText} from '../base/app-text';
import {Icon} from '../base/icon';
import {Touchable} from '../base/touchable';
import {FieldFrame, type FieldFrameProps} from '../inputs/field-frame';
import {PhotoSheet} from './photo-sheet';
import {PhotoThumbnail, THUMBNAIL_CLASS} from './photo-viewer';

interface PhotoPickerProps extends FieldFrameProps {
  uris: readonly (string | null | undefined)[];
  maxCount?: number;
  onAdd(base64Jpeg: string): unknown;
  onRemove(index: number): void;
}

/** A field of photo thumbnails, with a tile that opens the camera. */
export function PhotoPicker({
  uris,
  maxCount = 1,
  onAdd,
  onRemove,
  ...frameProps
}: PhotoPickerProps) {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  return (
    <FieldFrame {...frameProps}>
      <View className="flex-1 flex-row flex-wrap gap-3">
        {uris.map((uri, index) => (
          <View key={index}>
            <PhotoThumbnail
              uri={uri}
              label={t('photos.label', {number: index + 1})}
            />
            <Touchable
              aria-label={t('photos.remove', {number: index + 1})}
              onPress={() => onRemove(index)}
              className="absolute right-0 top-0 h-11 w-11 items-end p-1.5">
              <View className="h-6 w-6 items-center justify-center rounded-full bg-scrim">
                <Icon name="close" size={16} tone="onFill" />
              </View>
            </Touchable>
          </View>
        ))}
        {uris.length < maxCount && (
          <Touchable
            onPress={sheet.open}
            className={`${THUMBNAIL_CLASS} border border-dashed border-outline bg-surface`}>
            <Icon name="camera-outline" size={26} tone="brand" />
            <AppText
              variant="captionStrong"
              tone="brand"
              className="text-center">
              {t('photos.add')}
            </AppText>
          </Touchable>
        )}
      </View>
      {sheet.isOpen && <PhotoSheet onCapture={onAdd} onClose={sheet.close} />}
    </FieldFrame>
  );
}
