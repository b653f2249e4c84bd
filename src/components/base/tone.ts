import type {ColorToken} from '../../utils/theme';

export type Tone = 'neutral' | 'brand' | 'positive' | 'negative' | 'caution';
export type TextTone = Tone | 'muted' | 'onFill' | 'onCaution' | 'onPaper';

export const TEXT_COLOR_TOKENS: Record<TextTone, ColorToken> = {
  neutral: 'ink',
  muted: 'inkMuted',
  brand: 'brandInk',
  positive: 'positiveInk',
  negative: 'negativeInk',
  caution: 'cautionInk',
  onFill: 'onFill',
  onCaution: 'onCaution',
  onPaper: 'paperInk',
};

export const WASH_CLASSES: Record<Tone, string> = {
  neutral: 'bg-raised',
  brand: 'bg-brand-wash',
  positive: 'bg-positive-wash',
  negative: 'bg-negative-wash',
  caution: 'bg-caution-wash',
};

export const FILL_CLASSES: Record<Tone, string> = {
  neutral: 'bg-track',
  brand: 'bg-brand-fill',
  positive: 'bg-positive-fill',
  negative: 'bg-negative-fill',
  caution: 'bg-caution-fill',
};

export const FILL_TEXT_TONES: Record<Tone, TextTone> = {
  neutral: 'neutral',
  brand: 'onFill',
  positive: 'onFill',
  negative: 'onFill',
  caution: 'onCaution',
};

export function getSignTone(value: number): Tone {
  if (value === 0) {
    return 'neutral';
  }
  return value > 0 ? 'positive' : 'negative';
}
