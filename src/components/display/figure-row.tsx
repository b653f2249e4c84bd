import type {ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../base/app-text';
import {Badge, type BadgeProps} from './badge';
import {Card} from './card';

interface FigureRowProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  /** Beside `title`. */
  figure?: ReactNode;
  /** Beside `subtitle`. */
  status?: ReactNode;
  flags: readonly BadgeProps[];
  isSelected?: boolean;
  onPress(): void;
}

/** A list row laid out line by line, so that a wide figure narrows only the title. */
export function FigureRow({
  leading,
  title,
  subtitle,
  figure,
  status,
  flags,
  ...cardProps
}: FigureRowProps) {
  return (
    <Card padding="small" className="flex-row gap-3" {...cardProps}>
      {leading}
      <View className="flex-1 gap-0.5">
        <View className="flex-row gap-2">
          <AppText variant="rowTitle" numberOfLines={2} className="flex-1">
            {title}
          </AppText>
          {!!figure && <View className="max-w-[65%]">{figure}</View>}
        </View>
        <View className="flex-row items-center gap-2">
          <AppText
            variant="caption"
            tone="muted"
            numberOfLines={2}
            className="flex-1">
            {subtitle}
          </AppText>
          {status}
        </View>
        {flags.length > 0 && (
          <View className="mt-1 flex-row flex-wrap gap-1.5">
            {flags.map(flag => (
              <Badge key={flag.label} {...flag} />
            ))}
          </View>
        )}
      </View>
    </Card>
  );
}
