import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Button,
  EmptyState,
  List,
  NoResultsState,
  SearchBar,
  Sheet,
} from '../../../components';
import {useDisclosure} from '../../../hooks/use-disclosure';
import {useStoreSelector} from '../../../hooks/use-store-selector';
import {
  listCustomers,
  searchCustomers,
} from '../../../services/customer-list.service';
import {CustomerFormSheet} from './customer-form-sheet';
import {CustomerRow} from './customer-row';

interface CustomerPickerSheetProps {
  selectedId?: string | null;
  /** Picks for a filter: archived customers are listed, and none can be added. */
  isFilter?: boolean;
  /** Called after `onClose`. */
  onSelect(customerId: string): void;
  /** Adds a button that removes the choice, while there is one. */
  onClear?(): void;
  onClose(): void;
}

export function CustomerPickerSheet({
  selectedId,
  isFilter,
  onSelect,
  onClear,
  onClose,
}: CustomerPickerSheetProps) {
  const {t} = useTranslation('customers');
  const [text, setText] = useState('');
  const formSheet = useDisclosure();
  const customers = useStoreSelector(
    context =>
      isFilter
        ? searchCustomers(context, text)
        : listCustomers(context, {text}),
    ['customers', 'sales'],
  );
  const canClear = !!selectedId && !!onClear;

  function selectCustomer(customerId: string) {
    onClose();
    onSelect(customerId);
  }

  function clearCustomer() {
    onClose();
    onClear?.();
  }

  const footer = (canClear || !isFilter) && (
    <View className="flex-row flex-wrap gap-3">
      {canClear && (
        <Button
          variant="outlined"
          className="grow"
          label={t(isFilter ? 'picker.all' : 'picker.none')}
          onPress={clearCustomer}
        />
      )}
      {!isFilter && (
        <Button className="grow" label={t('add')} onPress={formSheet.open} />
      )}
    </View>
  );
  return (
    <Sheet
      isFullHeight
      title={t('picker.title')}
      toolbar={
        <SearchBar value={text} placeholder={t('search')} onChange={setText} />
      }
      footer={footer}
      onClose={onClose}>
      <List
        items={customers}
        getKey={customer => customer.id}
        renderItem={customer => (
          <CustomerRow
            customer={customer}
            isSelected={customer.id === selectedId}
            onPress={() => selectCustomer(customer.id)}
          />
        )}
        empty={
          text.trim() ? (
            <NoResultsState />
          ) : (
            <EmptyState
              icon="people-outline"
              title={t('empty.all')}
              message={t('empty.hint')}
            />
          )
        }
      />
      {formSheet.isOpen && (
        <CustomerFormSheet
          searchText={text}
          onSaved={selectCustomer}
          onClose={formSheet.close}
        />
      )}
    </Sheet>
  );
}
