import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  EmptyState,
  ScannerSheet,
  ScrollScreen,
} from '../../components';
import {useNotice} from '../../context/notice.context';
import {useDisclosure} from '../../hooks/use-disclosure';
import {useStoreMutation} from '../../hooks/use-store-mutation';
import {useStoreSelector} from '../../hooks/use-store-selector';
import {listPaymentMethods} from '../../services/payment-method.service';
import {
  getQrisCode,
  removeQrisCode,
  saveQrisCode,
} from '../../services/qris.service';
import {QrisCard} from './components/qris-card';

export function QrisSettingsScreen() {
  const {t} = useTranslation(['till', 'common']);
  const {confirm, showSuccess} = useNotice();
  const code = useStoreSelector(getQrisCode, ['settings']);
  const methods = useStoreSelector(listPaymentMethods, ['paymentMethods']);
  const scannerSheet = useDisclosure();
  const removal = useStoreMutation(removeQrisCode);
  const save = useStoreMutation(saveQrisCode, {
    onSuccess() {
      scannerSheet.close();
      showSuccess(t('qris.saved'));
    },
  });

  async function removeCode() {
    const isConfirmed = await confirm({
      title: t('qris.removeTitle'),
      message: t('qris.removeMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removal.mutateAsync();
    }
  }

  return (
    <ScrollScreen isCentered={!code}>
      {code ? (
        <>
          <QrisCard code={code} />
          {!methods.some(method => method.active && method.type === 'qris') && (
            <Banner tone="caution" message={t('qris.methodInactive')} />
          )}
          <Banner message={t('qris.checkName')} />
          <Button
            variant="tinted"
            icon="scan-outline"
            label={t('qris.rescan')}
            onPress={scannerSheet.open}
          />
          <Button
            variant="plain"
            tone="negative"
            size="small"
            icon="trash-outline"
            label={t('qris.remove')}
            onPress={removeCode}
          />
        </>
      ) : (
        <EmptyState
          icon="qr-code-outline"
          title={t('qris.emptyTitle')}
          message={t('qris.emptyMessage')}
          action={{
            label: t('qris.scan'),
            icon: 'scan-outline',
            onPress: scannerSheet.open,
          }}
        />
      )}
      {scannerSheet.isOpen && (
        <ScannerSheet
          title={t('qris.scan')}
          onScan={save.mutateAsync}
          onClose={scannerSheet.close}
        />
      )}
    </ScrollScreen>
  );
}
