import {Image, View} from 'react-native';
import {joinClassNames} from '../../utils/class-names';
import {AppText} from '../base/app-text';
import {WASH_CLASSES, type Tone} from '../base/tone';

const SIZES = {
  medium: {className: 'h-10 w-10 rounded-field', variant: 'bodyStrong'},
  large: {className: 'h-16 w-16 rounded-stat', variant: 'title'},
} as const;

interface AvatarProps {
  name: string;
  imageUri?: string;
  size?: keyof typeof SIZES;
  tone?: Tone;
}

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** The picture of a person or product, or the initials of `name`. */
export function Avatar({
  name,
  imageUri,
  size = 'medium',
  tone = 'brand',
}: AvatarProps) {
  const {className, variant} = SIZES[size];
  return (
    <View
      aria-hidden
      className={joinClassNames(
        'items-center justify-center overflow-hidden',
        className,
        WASH_CLASSES[tone],
      )}>
      {imageUri ? (
        <Image source={{uri: imageUri}} className="h-full w-full" />
      ) : (
        <AppText variant={variant} tone={tone} allowFontScaling={false}>
          {getInitials(name)}
        </AppText>
      )}
    </View>
  );
}
