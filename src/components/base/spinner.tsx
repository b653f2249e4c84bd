import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useTheme} from '../../context/theme.context';
import {TEXT_COLOR_TOKENS, type TextTone} from './tone';

interface SpinnerProps {
  size?: 'small' | 'large';
  tone?: TextTone;
  className?: string;
}

export function Spinner({tone = 'brand', ...indicatorProps}: SpinnerProps) {
  const {t} = useTranslation();
  const color = useTheme().colors[TEXT_COLOR_TOKENS[tone]];
  return (
    <ActivityIndicator
      aria-label={t('states.loading')}
      color={color}
      {...indicatorProps}
    />
  );
}
