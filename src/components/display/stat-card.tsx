import type {ReactNode} from 'react';
import {View} from 'react-native';
import {joinClassNames} from '../../utils/class-names';
import {AppText, type TextVariant} from '../base/app-text';
import {IconTile, type IconName} from '../base/icon';
import type {TextTone, Tone} from '../base/tone';
import {Card} from './card';

interface StatCardProps {
  label: string;
  /** The formatted figure. */
  value: string;
  icon: IconName;
  tone?: Tone;
  caption?: string;
  captionTone?: TextTone;
  footer?: ReactNode;
  className?: string;
  testID?: string;
  onPress?(): void;
}

/** Picks the largest variant that fits half of a 360-point screen. */
function getValueVariant(value: string): TextVariant {
  if (value.length <= 10) {
    return 'stat';
  }
  return value.length <= 13 ? 'heading' : 'bodyStrong';
}

export function StatCard({
  label,
  value,
  icon,
  tone,
  caption,
  captionTone = 'muted',
  footer,
  className,
  ...cardProps
}: StatCardProps) {
  return (
    <Card
      radius="large"
      padding="small"
      className={joinClassNames('grow gap-1', className)}
      {...cardProps}>
      <View className="mb-1 flex-row items-center gap-2">
        <IconTile name={icon} tone={tone} size="small" />
        <AppText variant="label" tone="muted" className="flex-1">
          {label}
        </AppText>
      </View>
      <View className="min-h-7 justify-center">
        <AppText
          variant={getValueVariant(value)}
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit>
          {value}
        </AppText>
      </View>
      {!!caption && (
        <AppText variant="caption" tone={captionTone}>
          {caption}
        </AppText>
      )}
      {footer}
    </Card>
  );
}
