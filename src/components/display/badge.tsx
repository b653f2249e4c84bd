import {View} from 'react-native';
import {joinClassNames} from '../../utils/class-names';
import {AppText} from '../base/app-text';
import {Icon, type IconName} from '../base/icon';
import {
  FILL_CLASSES,
  FILL_TEXT_TONES,
  WASH_CLASSES,
  type Tone,
} from '../base/tone';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  isSolid?: boolean;
}

export function Badge({label, tone = 'neutral', icon, isSolid}: BadgeProps) {
  const textTone = isSolid ? FILL_TEXT_TONES[tone] : tone;
  // The outer row stops the badge from stretching in a column.
  return (
    <View className="max-w-full flex-row">
      <View
        className={joinClassNames(
          'shrink flex-row items-center gap-1 rounded-badge px-2 py-0.5',
          isSolid ? FILL_CLASSES[tone] : WASH_CLASSES[tone],
        )}>
        {icon && <Icon name={icon} size={13} tone={textTone} />}
        <AppText variant="captionStrong" tone={textTone} className="shrink">
          {label}
        </AppText>
      </View>
    </View>
  );
}
