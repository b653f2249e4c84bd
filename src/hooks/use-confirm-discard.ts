import {useTranslation} from 'react-i18next';
import {useConfirm} from '../context/notice.context';

export function useConfirmDiscard() {
  const {t} = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
}
