import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Fab, ListRow, ScrollScreen, Toggle} from '../../components';
import {useNotice} from '../../context/notice.context';
import {useStoreContext} from '../../context/store.context';
import {useDisclosure} from '../../hooks/use-disclosure';
import {useStoreSelector} from '../../hooks/use-store-selector';
import type {PaymentMethod} from '../../models/settings.model';
import {listAllCashBooks} from '../../services/cash-book.service';
import {
  listPaymentMethods,
  savePaymentMethod,
} from '../../services/payment-method.service';
import {METHOD_ICONS} from '../payment/method-icons';
import {PaymentMethodSheet} from './components/payment-method-sheet';

export function PaymentMethodsScreen() {
  const {t} = useTranslation('settings');
  const context = useStoreContext();
  const {showError} = useNotice();
  const methods = useStoreSelector(listPaymentMethods, ['paymentMethods']);
  const books = useStoreSelector(listAllCashBooks, ['cashBooks']);
  const addSheet = useDisclosure();
  const [editedMethod, setEditedMethod] = useState<PaymentMethod>();

  function getSubtitle({active, cashBookId}: PaymentMethod): string {
    const bookName = books.find(book => book.id === cashBookId)?.name;
    return active ? t('methods.paidInto', {bookName}) : t('methods.off');
  }

  return (
    <ScrollScreen
      floating={<Fab label={t('methods.add')} onPress={addSheet.open} />}>
      <AppText tone="muted">{t('methods.hint')}</AppText>
      <View className="gap-2.5">
        {methods.map(method => (
          <ListRow
            key={method.id}
            icon={METHOD_ICONS[method.type]}
            tone={method.active ? 'brand' : 'neutral'}
            title={method.name}
            subtitle={getSubtitle(method)}
            accessory={
              <View className="border-l border-track py-1 pl-3 pr-1">
                <Toggle
                  label={method.name}
                  value={method.active}
                  onChange={active =>
                    savePaymentMethod(context, {active}, method.id).catch(
                      showError,
                    )
                  }
                />
              </View>
            }
            onPress={() => setEditedMethod(method)}
          />
        ))}
      </View>
      {addSheet.isOpen && <PaymentMethodSheet onClose={addSheet.close} />}
      {editedMethod && (
        <PaymentMethodSheet
          method={editedMethod}
          onClose={() => setEditedMethod(undefined)}
        />
      )}
    </ScrollScreen>
  );
}
