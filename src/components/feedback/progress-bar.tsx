import {View} from 'react-native';
import {joinClassNames} from '../../utils/class-names';
import {FILL_CLASSES, type Tone} from '../base/tone';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Read by screen readers. */
  label: string;
  tone?: Exclude<Tone, 'neutral'>;
  className?: string;
}

export function ProgressBar({
  progress,
  label,
  tone = 'brand',
  className,
}: ProgressBarProps) {
  // `progress` is NaN when a caller divides 0 by 0.
  const percent = Math.round(Math.min(1, Math.max(0, progress || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={joinClassNames(
        'h-1.5 w-full overflow-hidden rounded-full bg-track',
        className,
      )}>
      <View
        className={joinClassNames('h-full rounded-full', FILL_CLASSES[tone])}
        style={{width: `${percent}%`}}
      />
    </View>
  );
}
