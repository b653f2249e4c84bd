import {useAsyncAction} from '../../hooks/use-async-action';
import {joinClassNames} from '../../utils/class-names';
import type {Action, IconAction} from '../base/action';
import {AppText} from '../base/app-text';
import {Icon} from '../base/icon';
import {Spinner} from '../base/spinner';
import {
  FILL_CLASSES,
  FILL_TEXT_TONES,
  WASH_CLASSES,
  type Tone,
} from '../base/tone';
import {Touchable} from '../base/touchable';

type ButtonVariant = 'filled' | 'tinted' | 'outlined' | 'plain';

const SIZES = {
  small: {
    className: 'min-h-11 gap-1.5 px-3.5',
    variant: 'bodyStrong',
    iconSize: 18,
  },
  medium: {
    className: 'min-h-[52px] gap-2 px-4',
    variant: 'rowTitle',
    iconSize: 20,
  },
  large: {
    className: 'min-h-[60px] gap-2 px-5',
    variant: 'heading',
    iconSize: 22,
  },
} as const;

function getAppearance(variant: ButtonVariant, tone: Tone) {
  const backgroundClasses = {
    filled: FILL_CLASSES[tone],
    tinted: WASH_CLASSES[tone],
    outlined: 'border border-outline',
    plain: undefined,
  };
  return {
    backgroundClass: backgroundClasses[variant],
    textTone: variant === 'filled' ? FILL_TEXT_TONES[tone] : tone,
  };
}

interface ButtonStateProps {
  variant?: ButtonVariant;
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
  testID?: string;
}

export interface ButtonProps extends Action, ButtonStateProps {
  size?: keyof typeof SIZES;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
}

/**
 * If `onPress` returns a promise, the button is busy until it settles, a double
 * tap runs it once and a rejection is shown as a toast.
 */
export function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'filled',
  tone = variant === 'outlined' ? 'neutral' : 'brand',
  size = 'medium',
  isBusy,
  isDisabled,
  className,
  testID,
  onPress,
}: ButtonProps) {
  const action = useAsyncAction(onPress);
  const showsSpinner = isBusy || action.isBusy;
  const {backgroundClass, textTone} = getAppearance(variant, tone);
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={showsSpinner}
      disabled={isDisabled || showsSpinner}
      testID={testID}
      onPress={action.run}
      className={joinClassNames(
        'flex-row items-center justify-center rounded-button py-2',
        SIZES[size].className,
        backgroundClass,
        isDisabled && 'opacity-40',
        className,
      )}>
      {showsSpinner && <Spinner tone={textTone} />}
      {icon && !showsSpinner && (
        <Icon name={icon} size={SIZES[size].iconSize} tone={textTone} />
      )}
      <AppText
        variant={SIZES[size].variant}
        tone={textTone}
        className="shrink text-center">
        {label}
      </AppText>
    </Touchable>
  );
}

export interface IconButtonProps extends IconAction, ButtonStateProps {
  size?: 'medium' | 'large';
  /** Draws a white icon, for use on the header or another fill. */
  isOnFill?: boolean;
}

/** A Button that shows only `icon`. Screen readers read `label`. */
export function IconButton({
  label,
  icon,
  variant = 'plain',
  tone = variant === 'plain' ? 'neutral' : 'brand',
  size = 'medium',
  isOnFill,
  isBusy,
  isDisabled,
  className,
  testID,
  onPress,
}: IconButtonProps) {
  const action = useAsyncAction(onPress);
  const showsSpinner = isBusy || action.isBusy;
  const {backgroundClass, textTone} = getAppearance(variant, tone);
  const iconTone = isOnFill ? 'onFill' : textTone;
  const isLarge = size === 'large';
  return (
    <Touchable
      aria-label={label}
      aria-busy={showsSpinner}
      disabled={isDisabled || showsSpinner}
      testID={testID}
      onPress={action.run}
      className={joinClassNames(
        'items-center justify-center',
        isLarge
          ? 'h-[60px] w-[60px] rounded-button'
          : 'h-11 w-11 rounded-field',
        backgroundClass,
        isDisabled && 'opacity-40',
        className,
      )}>
      {showsSpinner ? (
        <Spinner tone={iconTone} />
      ) : (
        <Icon name={icon} size={isLarge ? 26 : 22} tone={iconTone} />
      )}
    </Touchable>
  );
}
