import {View} from 'react-native';
import {joinClassNames} from '../../utils/class-names';
import {SHADOWS} from '../../utils/theme';
import {Touchable, type TouchableProps} from '../base/touchable';

const PADDING_CLASSES = {none: undefined, small: 'p-3', medium: 'p-4'};
const RADIUS_CLASSES = {medium: 'rounded-card', large: 'rounded-stat'};

export interface CardProps extends TouchableProps {
  padding?: keyof typeof PADDING_CLASSES;
  radius?: keyof typeof RADIUS_CLASSES;
  isSelected?: boolean;
}

export function Card({
  padding = 'medium',
  radius = 'medium',
  isSelected,
  className,
  style,
  ...touchableProps
}: CardProps) {
  return (
    <Touchable
      style={[SHADOWS.card, style]}
      className={joinClassNames(
        'border',
        isSelected
          ? 'border-brand-fill bg-brand-wash'
          : 'border-hairline bg-surface',
        RADIUS_CLASSES[radius],
        PADDING_CLASSES[padding],
        className,
      )}
      {...touchableProps}
    />
  );
}

export function Divider({className}: {className?: string}) {
  return <View className={joinClassNames('h-px bg-track', className)} />;
}
