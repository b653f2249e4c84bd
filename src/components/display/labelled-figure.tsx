import {View} from 'react-native';
import {AppText} from '../base/app-text';
import type {TextTone} from '../base/tone';

/** The longest figure that fits half of a 360-point screen as a heading. */
const MAX_HEADING_LENGTH = 13;

interface LabelledFigureProps {
  label: string;
  /** The formatted figure. */
  value: string;
  tone?: TextTone;
}

export function LabelledFigure({label, value, tone}: LabelledFigureProps) {
  return (
    <View accessible>
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
      <AppText
        isTabular
        variant={value.length > MAX_HEADING_LENGTH ? 'bodyStrong' : 'heading'}
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit>
        {value}
      </AppText>
    </View>
  );
}
