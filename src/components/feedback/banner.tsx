import {View} from 'react-native';
import {useAnnouncement} from '../../hooks/use-announcement';
import {useErrorMessage} from '../../hooks/use-error-message';
import {joinClassNames} from '../../utils/class-names';
import type {Action} from '../base/action';
import {AppText} from '../base/app-text';
import {Icon, TONE_ICONS, type IconName} from '../base/icon';
import {WASH_CLASSES, type Tone} from '../base/tone';
import {Button} from '../controls/button';

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  className?: string;
}

export function Banner({
  message,
  title,
  tone = 'brand',
  icon = TONE_ICONS[tone],
  action,
  className,
}: BannerProps) {
  const isAlert = tone === 'negative';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      className={joinClassNames(
        'flex-row gap-2.5 rounded-button p-3',
        WASH_CLASSES[tone],
        className,
      )}>
      <Icon name={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        {!!title && (
          <AppText variant="bodyStrong" tone={tone}>
            {title}
          </AppText>
        )}
        <AppText>{message}</AppText>
        {action && (
          <Button
            variant="plain"
            size="small"
            tone={tone}
            className="-mb-2 -ml-3.5 self-start"
            {...action}
          />
        )}
      </View>
    </View>
  );
}

interface ErrorBannerProps extends Omit<BannerProps, 'message' | 'tone'> {
  /** A thrown value or an error code. Nothing is rendered without one. */
  error: unknown;
}

export function ErrorBanner({error, ...bannerProps}: ErrorBannerProps) {
  const getErrorMessage = useErrorMessage();
  return error ? (
    <Banner tone="negative" message={getErrorMessage(error)} {...bannerProps} />
  ) : null;
}
