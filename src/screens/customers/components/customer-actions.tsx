import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActionTile} from '../../../components';
import {useNotice} from '../../../context/notice.context';
import {useStoreContext} from '../../../context/store.context';
import {usePermission} from '../../../hooks/use-permission';
import type {Money} from '../../../models/common.model';
import type {Customer} from '../../../models/contact.model';
import {archiveCustomer} from '../../../services/customer.service';
import {writeOffCustomerDebts} from '../../../services/debt.service';
import {WriteOffSheet} from '../../sales/components/write-off-sheet';
import {CustomerFormSheet} from './customer-form-sheet';
import {OpeningDebtSheet} from './opening-debt-sheet';

export function CustomerActions({
  customer,
  debt,
}: {
  customer: Customer;
  debt: Money;
}) {
  const {t} = useTranslation(['customers', 'common', 'sales', 'receipts']);
  const context = useStoreContext();
  const {showSuccess} = useNotice();
  const isOwner = usePermission('owner');
  const [openSheet, setOpenSheet] = useState<
    'edit' | 'openingDebt' | 'writeOff'
  >();
  const closeSheet = () => setOpenSheet(undefined);

  async function submitArchive() {
    await archiveCustomer(context, customer.id);
    showSuccess(t('archive.done'));
  }

  return (
    <>
      <View className="flex-row gap-2">
        <ActionTile
          icon="create-outline"
          label={t('common:actions.edit')}
          accessibilityLabel={t('edit')}
          onPress={() => setOpenSheet('edit')}
        />
        {isOwner && !customer.archived && (
          <ActionTile
            icon="book-outline"
            label={t('receipts:paper.openingDebt')}
            accessibilityLabel={t('openingDebt.title')}
            onPress={() => setOpenSheet('openingDebt')}
          />
        )}
        {isOwner && debt > 0 && (
          <ActionTile
            icon="remove-circle-outline"
            label={t('sales:writeOff.confirm')}
            accessibilityLabel={t('sales:writeOff.open')}
            onPress={() => setOpenSheet('writeOff')}
          />
        )}
        {isOwner && debt === 0 && !customer.archived && (
          <ActionTile
            icon="archive-outline"
            label={t('common:actions.archive')}
            onPress={submitArchive}
          />
        )}
      </View>
      {openSheet === 'edit' && (
        <CustomerFormSheet customer={customer} onClose={closeSheet} />
      )}
      {openSheet === 'openingDebt' && (
        <OpeningDebtSheet customer={customer} onClose={closeSheet} />
      )}
      {openSheet === 'writeOff' && (
        <WriteOffSheet
          amount={debt}
          onWriteOff={reason =>
            writeOffCustomerDebts(context, customer.id, reason)
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}
