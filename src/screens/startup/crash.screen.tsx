import {useTranslation} from 'react-i18next';
import {EmptyState, ScrollScreen} from '../../components';

interface CrashScreenProps {
  onRetry(): void;
  onBack?(): void;
}

export function CrashScreen({onRetry, onBack}: CrashScreenProps) {
  const {t} = useTranslation(['shell', 'common']);
  return (
    <ScrollScreen isCentered>
      <EmptyState
        icon="construct-outline"
        tone="negative"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{
          label: t('common:actions.retry'),
          icon: 'refresh',
          onPress: onRetry,
        }}
        secondaryAction={
          onBack && {label: t('common:actions.back'), onPress: onBack}
        }
      />
    </ScrollScreen>
  );
}
