import {useTranslation} from 'react-i18next';
import {EmptyState, ScrollScreen} from '../../../components';

interface OfflineScreenProps {
  message: string;
  onRetry(): Promise<unknown>;
}

/** Replaces a screen whose data is only on the server. */
export function OfflineScreen({message, onRetry}: OfflineScreenProps) {
  const {t} = useTranslation(['sync', 'common']);
  return (
    <ScrollScreen>
      <EmptyState
        icon="cloud-offline-outline"
        tone="caution"
        title={t('status.offline.title')}
        message={message}
        action={{
          label: t('common:actions.retry'),
          icon: 'refresh',
          onPress: () => onRetry(),
        }}
      />
    </ScrollScreen>
  );
}
