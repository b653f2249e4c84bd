import {View} from 'react-native';
import {useAsyncAction} from '../../hooks/use-async-action';
import {joinClassNames} from '../../utils/class-names';
import type {IconAction} from '../base/action';
import {AppText} from '../base/app-text';
import {Icon} from '../base/icon';
import {Spinner} from '../base/spinner';
import {WASH_CLASSES} from '../base/tone';
import {Touchable} from '../base/touchable';

interface ActionTileProps extends IconAction {
  accessibilityLabel?: string;
  isBusy?: boolean;
}

/** One of a row of equal buttons, with its icon above its label. It runs `onPress` as a Button does. */
export function ActionTile({
  icon,
  label,
  tone = 'brand',
  accessibilityLabel = label,
  ...props
}: ActionTileProps) {
  const action = useAsyncAction(props.onPress);
  const isBusy = props.isBusy || action.isBusy;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={action.run}
      className={joinClassNames(
        'min-h-14 flex-1 items-center justify-center gap-0.5 rounded-button px-1 py-1.5',
        WASH_CLASSES[tone],
      )}>
      <View className="h-6 justify-center">
        {isBusy ? (
          <Spinner tone={tone} />
        ) : (
          <Icon name={icon} size={22} tone={tone} />
        )}
      </View>
      <AppText
        variant="captionStrong"
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit>
        {label}
      </AppText>
    </Touchable>
  );
}
