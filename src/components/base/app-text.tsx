import {Text, type TextProps, type TextStyle} from 'react-native';
import {useTheme} from '../../context/theme.context';
import {joinClassNames} from '../../utils/class-names';
import {TEXT_COLOR_TOKENS, type TextTone} from './tone';

const VARIANT_CLASSES = {
  display: 'font-extrabold text-[32px] leading-[42px]',
  headline: 'font-extrabold text-[26px] leading-[34px]',
  title: 'font-extrabold text-[22px] leading-[28px]',
  stat: 'font-extrabold text-[20px] leading-[26px]',
  heading: 'font-extrabold text-[17px] leading-[24px]',
  rowTitle: 'font-bold text-[15px] leading-[21px]',
  input: 'font-semibold text-[15px] leading-[21px]',
  bodyStrong: 'font-bold text-[14px] leading-[20px]',
  body: 'font-medium text-[14px] leading-[20px]',
  control: 'font-semibold text-[13px] leading-[18px]',
  captionStrong: 'font-bold text-[12px] leading-[16px]',
  caption: 'font-medium text-[12px] leading-[16px]',
  label: 'font-extrabold text-[11px] uppercase leading-[16px] tracking-[0.8px]',
};

export const MAX_FONT_SCALE = 2;

const TABULAR_STYLE: TextStyle = {fontVariant: ['tabular-nums']};

export type TextVariant = keyof typeof VARIANT_CLASSES;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  /** Gives every digit the same width. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'neutral',
  isTabular,
  className,
  style,
  ...textProps
}: AppTextProps) {
  const color = useTheme().colors[TEXT_COLOR_TOKENS[tone]];
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={joinClassNames(VARIANT_CLASSES[variant], className)}
      style={[{color}, isTabular && TABULAR_STYLE, style]}
      {...textProps}
    />
  );
}
