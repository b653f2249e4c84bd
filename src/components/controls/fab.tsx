import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useBackHandler} from '../../hooks/use-back-handler';
import {useDisclosure} from '../../hooks/use-disclosure';
import {joinClassNames} from '../../utils/class-names';
import {SHADOWS} from '../../utils/theme';
import type {Action, IconAction} from '../base/action';
import {AppText} from '../base/app-text';
import {Icon} from '../base/icon';
import {Backdrop} from '../base/backdrop';
import {SlideIn} from '../base/slide-in';
import {FILL_CLASSES, FILL_TEXT_TONES} from '../base/tone';
import {Touchable} from '../base/touchable';

/** A screen's main action. Pass it as the `floating` prop of a Screen. */
export function Fab({label, icon = 'add', tone = 'brand', onPress}: Action) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={SHADOWS.floating}
      className={joinClassNames(
        'absolute bottom-4 right-4 h-[60px] w-[60px] items-center justify-center rounded-full',
        FILL_CLASSES[tone],
      )}>
      <Icon name={icon} size={30} tone={FILL_TEXT_TONES[tone]} />
    </Touchable>
  );
}

// Positions on an arc around the Fab, spaced so that labels do not overlap.
const SHORT_ARC = [
  {right: 22, bottom: 96},
  {right: 92, bottom: 32},
];
const LONG_ARC = [
  {right: 22, bottom: 150},
  {right: 76, bottom: 92},
  {right: 100, bottom: 24},
];

function FanItem({label, icon, tone = 'brand', onPress}: IconAction) {
  return (
    <Touchable onPress={onPress} className="flex-row items-center gap-2">
      <View className="max-w-44 rounded-field bg-raised px-3 py-2">
        <AppText variant="bodyStrong" numberOfLines={2}>
          {label}
        </AppText>
      </View>
      <View
        style={SHADOWS.floating}
        className={joinClassNames(
          'h-12 w-12 items-center justify-center rounded-full',
          FILL_CLASSES[tone],
        )}>
        <Icon name={icon} size={22} tone={FILL_TEXT_TONES[tone]} />
      </View>
    </Touchable>
  );
}

interface FanButtonProps {
  label: string;
  /** At most three. A single action is shown as a plain Fab. */
  actions: readonly IconAction[];
}

/** A Fab that spreads into labelled actions. */
export function FanButton({label, actions}: FanButtonProps) {
  const {t} = useTranslation();
  const {isOpen, open, close} = useDisclosure();
  useBackHandler(isOpen, close);

  if (actions.length <= 1) {
    return actions[0] && <Fab {...actions[0]} />;
  }
  if (!isOpen) {
    return <Fab label={label} onPress={open} />;
  }
  const arc = actions.length === SHORT_ARC.length ? SHORT_ARC : LONG_ARC;
  return (
    <View className="absolute inset-0 bg-scrim">
      <Backdrop onPress={close} />
      {actions.map((action, index) => (
        <View key={action.label} className="absolute" style={arc[index]}>
          <SlideIn fromX={32} fromY={32}>
            <FanItem
              {...action}
              onPress={() => {
                close();
                action.onPress();
              }}
            />
          </SlideIn>
        </View>
      ))}
      <Fab label={t('actions.close')} icon="close" onPress={close} />
    </View>
  );
}
