import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import {View} from 'react-native';
import {useTheme} from '../../context/theme.context';
import {joinClassNames} from '../../utils/class-names';
import {
  TEXT_COLOR_TOKENS,
  WASH_CLASSES,
  type TextTone,
  type Tone,
} from './tone';

export type IconName = IoniconsIconName;

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  brand: 'information-circle',
  positive: 'checkmark-circle',
  negative: 'alert-circle',
  caution: 'warning',
};

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
}

/** A decorative glyph, hidden from screen readers. */
export function Icon({name, size = 20, tone = 'neutral'}: IconProps) {
  const color = useTheme().colors[TEXT_COLOR_TOKENS[tone]];
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}

const TILE_SIZES = {
  small: {className: 'h-8 w-8 rounded-[10px]', iconSize: 17},
  medium: {className: 'h-10 w-10 rounded-field', iconSize: 20},
  large: {className: 'h-12 w-12 rounded-full', iconSize: 24},
  hero: {className: 'h-20 w-20 rounded-full', iconSize: 38},
};

interface IconTileProps {
  name: IconName;
  size?: keyof typeof TILE_SIZES;
  tone?: Tone;
}

export function IconTile({
  name,
  size = 'medium',
  tone = 'brand',
}: IconTileProps) {
  const {className, iconSize} = TILE_SIZES[size];
  return (
    <View
      className={joinClassNames(
        'items-center justify-center',
        className,
        WASH_CLASSES[tone],
      )}>
      <Icon name={name} size={iconSize} tone={tone} />
    </View>
  );
}
