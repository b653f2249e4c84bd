import type {ReactNode} from 'react';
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
  type TextTone,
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

interface CommonButtonProps extends Action {
  variant?: ButtonVariant;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Draws white content, for use on the header or another fill. */
  isOnFill?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  className?: string;
  testID?: string;
}

interface BaseButtonProps extends CommonButtonProps {
  variant: ButtonVariant;
  tone: Tone;
  iconSize: number;
  renderLabel?(tone: TextTone): ReactNode;
}

function BaseButton(props: BaseButtonProps) {
  const {variant, tone, icon, isDisabled} = props;
  const action = useAsyncAction(props.onPress);
  const isBusy = props.isBusy || action.isBusy;
  const variantTone = variant === 'filled' ? FILL_TEXT_TONES[tone] : tone;
  const contentTone = props.isOnFill ? 'onFill' : variantTone;
  const backgroundClasses = {
    filled: FILL_CLASSES[tone],
    tinted: WASH_CLASSES[tone],
    outlined: 'border border-outline',
    plain: undefined,
  };
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? props.label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      testID={props.testID}
      onPress={action.run}
      className={joinClassNames(
        'flex-row items-center justify-center',
        backgroundClasses[variant],
        isDisabled && 'opacity-40',
        props.className,
      )}>
      {isBusy && <Spinner tone={contentTone} />}
      {icon && !isBusy && (
        <Icon name={icon} size={props.iconSize} tone={contentTone} />
      )}
      {props.renderLabel?.(contentTone)}
    </Touchable>
  );
}

export interface ButtonProps extends CommonButtonProps {
  size?: keyof typeof SIZES;
}

/**
 * If `onPress` returns a promise, the button is busy until it settles, a double
 * tap runs it once and a rejection is shown as a toast.
 */
export function Button({
  variant = 'filled',
  tone = variant === 'outlined' ? 'neutral' : 'brand',
  size = 'medium',
  className,
  ...buttonProps
}: ButtonProps) {
  return (
    <BaseButton
      variant={variant}
      tone={tone}
      iconSize={SIZES[size].iconSize}
      className={joinClassNames(
        'rounded-button py-2',
        SIZES[size].className,
        className,
      )}
      renderLabel={labelTone => (
        <AppText
          variant={SIZES[size].variant}
          tone={labelTone}
          className="shrink text-center">
          {buttonProps.label}
        </AppText>
      )}
      {...buttonProps}
    />
  );
}

type IconButtonProps = CommonButtonProps &
  IconAction & {size?: 'medium' | 'large'};

/** A Button that shows only `icon`. Screen readers read `label`. */
export function IconButton({
  size,
  variant = 'plain',
  tone,
  className,
  ...buttonProps
}: IconButtonProps) {
  const isLarge = size === 'large';
  return (
    <BaseButton
      variant={variant}
      tone={tone ?? (variant === 'plain' ? 'neutral' : 'brand')}
      iconSize={isLarge ? 26 : 22}
      className={joinClassNames(
        isLarge
          ? 'h-[60px] w-[60px] rounded-button'
          : 'h-11 w-11 rounded-field',
        className,
      )}
      {...buttonProps}
    />
  );
}
