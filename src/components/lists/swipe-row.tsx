import {
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type RefObject,
} from 'react';
import {View} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {useAsyncAction} from '../../hooks/use-async-action';
import {joinClassNames} from '../../utils/class-names';
import type {IconAction} from '../base/action';
import {AppText} from '../base/app-text';
import {Icon} from '../base/icon';
import {FILL_CLASSES, FILL_TEXT_TONES} from '../base/tone';
import {IgnorePressContext, Touchable} from '../base/touchable';

const ACTION_WIDTH = 80;

// Only one row in the app is open at a time.
let openRowRef: RefObject<SwipeableMethods | null> | undefined;

function SwipeButton({label, icon, tone = 'brand', onPress}: IconAction) {
  return (
    <Touchable
      onPress={onPress}
      className={joinClassNames(
        'ml-2 flex-1 items-center justify-center gap-0.5 rounded-card px-1',
        FILL_CLASSES[tone],
      )}>
      <Icon name={icon} tone={FILL_TEXT_TONES[tone]} />
      <AppText
        variant="captionStrong"
        tone={FILL_TEXT_TONES[tone]}
        numberOfLines={1}
        adjustsFontSizeToFit>
        {label}
      </AppText>
    </Touchable>
  );
}

interface SwipeRowProps extends PropsWithChildren {
  /** The row closes when a list recycles it for another `itemId`. */
  itemId: string;
  /** Each action must also be reachable without a swipe. */
  actions: readonly IconAction[];
}

/** Reveals `actions` when its child is swiped to the left. */
export function SwipeRow({itemId, actions, children}: SwipeRowProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [openItemId, setOpenItemId] = useState<string>();
  const {run} = useAsyncAction((action: IconAction) => {
    swipeableRef.current?.close();
    return action.onPress();
  });

  useEffect(() => {
    if (openItemId !== undefined && openItemId !== itemId) {
      swipeableRef.current?.reset();
      setOpenItemId(undefined);
    }
  }, [itemId, openItemId]);

  function markOpen() {
    if (openRowRef !== swipeableRef) {
      openRowRef?.current?.close();
    }
    openRowRef = swipeableRef;
    setOpenItemId(itemId);
  }

  // A closed row renders no buttons, so screen readers do not land on them.
  function renderActions() {
    return (
      <View className="flex-row" style={{width: actions.length * ACTION_WIDTH}}>
        {openItemId === itemId &&
          actions.map(action => (
            <SwipeButton
              key={action.label}
              {...action}
              onPress={() => run(action)}
            />
          ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      enabled={actions.length > 0}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={markOpen}
      onSwipeableWillOpen={markOpen}
      onSwipeableClose={() => setOpenItemId(undefined)}>
      <IgnorePressContext value={openItemId === itemId}>
        {children}
      </IgnorePressContext>
    </Swipeable>
  );
}
