import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Banner, Icon} from '../../../components';
import type {Printing} from '../use-printing';

export function PrintStatus({printing: {job, retry}}: {printing: Printing}) {
  const {t} = useTranslation(['receipts', 'common']);
  if (job?.result?.status === 'failed') {
    const {reason, canRetry} = job.result;
    return (
      <Banner
        tone="negative"
        title={t(
          job.kind === 'print' ? 'printing.failed' : 'printing.drawerFailed',
        )}
        message={t(`printFailures.${reason}`)}
        action={
          canRetry
            ? {
                label: t('common:actions.retry'),
                icon: 'refresh',
                onPress: retry,
              }
            : undefined
        }
      />
    );
  }
  if (job?.kind !== 'print' || !job.result) {
    return null;
  }
  return (
    <View
      aria-live="polite"
      className="flex-row items-center justify-center gap-1.5">
      <Icon name="checkmark-circle" size={16} tone="positive" />
      <AppText variant="control" tone="positive">
        {t('printing.sent')}
      </AppText>
    </View>
  );
}
