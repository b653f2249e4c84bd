import {useTranslation} from 'react-i18next';
import type {IconAction} from '../../components';
import {useConfirm, useNotice} from '../../context/notice.context';
import {useStoreContext} from '../../context/store.context';
import type {Supplier} from '../../models/contact.model';
import {saveSupplier} from '../../services/supplier.service';

/** Returns the action that archives `supplier` after a question, or restores it. */
export function useSupplierArchiving({
  id,
  name,
  archived,
}: Supplier): IconAction {
  const {t} = useTranslation(['purchases', 'products', 'common']);
  const context = useStoreContext();
  const confirm = useConfirm();
  const {showSuccess} = useNotice();

  async function archiveSupplier() {
    const isConfirmed = await confirm({
      title: t('products:archive.title', {name}),
      message: t('suppliers.archiveMessage'),
      confirmLabel: t('common:actions.archive'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveSupplier(context, {archived: true}, id);
      showSuccess(t('products:archive.done', {name}));
    }
  }

  async function restoreSupplier() {
    await saveSupplier(context, {archived: false}, id);
    showSuccess(t('products:archive.restored', {name}));
  }

  return archived
    ? {
        label: t('common:actions.restore'),
        icon: 'arrow-undo-outline',
        tone: 'positive',
        onPress: restoreSupplier,
      }
    : {
        label: t('common:actions.archive'),
        icon: 'archive-outline',
        tone: 'negative',
        onPress: archiveSupplier,
      };
}
