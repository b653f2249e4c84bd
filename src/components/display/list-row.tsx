import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {joinClassNames} from '../../utils/class-names';
import {AppText} from '../base/app-text';
import {Icon, IconTile, type IconName} from '../base/icon';
import type {Tone} from '../base/tone';
import {Touchable, type TouchableProps} from '../base/touchable';
import {Card} from './card';

export interface RowProps extends PropsWithChildren<TouchableProps> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Shown instead of the icon tile, such as an Avatar. */
  leading?: ReactNode;
  /** Figures or badges, stacked at the right instead of the chevron. */
  trailing?: ReactNode;
}

/** A row with no background. `children`, such as badges, go under the title. */
export function PlainRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  className,
  children,
  ...touchableProps
}: RowProps) {
  return (
    <Touchable
      className={joinClassNames(
        'min-h-14 flex-row items-center gap-3 p-3',
        className,
      )}
      {...touchableProps}>
      {leading ?? (icon && <IconTile name={icon} tone={tone} />)}
      <View className="flex-1 gap-0.5">
        <AppText variant="rowTitle" numberOfLines={3}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" tone="muted">
            {subtitle}
          </AppText>
        )}
        {!!children && (
          <View className="mt-0.5 flex-row flex-wrap items-center gap-1.5">
            {children}
          </View>
        )}
      </View>
      {trailing ? (
        <View className="max-w-[50%] items-end gap-1">{trailing}</View>
      ) : (
        touchableProps.onPress && (
          <Icon name="chevron-forward" size={18} tone="muted" />
        )
      )}
    </Touchable>
  );
}

interface ListRowProps extends RowProps {
  isSelected?: boolean;
  /** A control of its own, outside the row's touch target. */
  accessory?: ReactNode;
}

/** A PlainRow on its own card. */
export function ListRow({
  isSelected,
  accessory,
  className,
  ...rowProps
}: ListRowProps) {
  return (
    <Card
      padding="none"
      isSelected={isSelected}
      className={joinClassNames('flex-row items-center', className)}>
      <PlainRow className="flex-1" {...rowProps} />
      {!!accessory && (
        <View className="flex-row items-center pr-2">{accessory}</View>
      )}
    </Card>
  );
}
