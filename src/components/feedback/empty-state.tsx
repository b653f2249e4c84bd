import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useErrorMessage} from '../../hooks/use-error-message';
import type {Action} from '../base/action';
import {AppText} from '../base/app-text';
import {IconTile, type IconName} from '../base/icon';
import type {Tone} from '../base/tone';
import {Button} from '../controls/button';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  secondaryAction,
}: EmptyStateProps) {
  return (
    <View className="w-full max-w-sm items-center gap-4 self-center px-4 py-10">
      <IconTile name={icon} tone={tone} size="hero" />
      <View className="gap-1 self-stretch">
        <AppText variant="heading" className="text-center">
          {title}
        </AppText>
        {!!message && (
          <AppText tone="muted" className="text-center">
            {message}
          </AppText>
        )}
      </View>
      <View className="max-w-full gap-1">
        {action && <Button className="min-w-44" {...action} />}
        {secondaryAction && <Button variant="plain" {...secondaryAction} />}
      </View>
    </View>
  );
}

export function NoResultsState({action}: {action?: Action}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      title={t('states.noResults')}
      message={t('states.noResultsHint')}
      action={action}
    />
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry(): unknown;
}

export function ErrorState({error, onRetry}: ErrorStateProps) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="negative"
      title={t('states.loadFailed')}
      message={getErrorMessage(error)}
      action={{label: t('actions.retry'), icon: 'refresh', onPress: onRetry}}
    />
  );
}
