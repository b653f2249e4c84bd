import {useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  HardwareScannerInput,
  List,
  ListRow,
  NoResultsState,
  SearchBar,
  Sheet,
} from '../../../components';
import type {BarcodeMatch} from '../../../services/catalogue.service';
import {useProductList, type ProductPredicate} from '../use-product-list';
import {useProductScan} from '../use-product-scan';
import {ProductAvatar} from './product-avatar';
import {ScanButton} from './scan-button';
import {StockBadge} from './stock-badge';

export interface ProductSelectionProps {
  isEligible: ProductPredicate;
  /** `extraUnit` is set when that unit's barcode was scanned. */
  onSelect(match: BarcodeMatch): void;
  /** Offers to create a product that the search does not find. */
  onCreate?(name: string): void;
}

/** Finds a product by search or scan. The parent closes it. */
export function ProductPickerSheet({
  isEligible,
  onSelect,
  onCreate,
  onClose,
  children,
}: PropsWithChildren<ProductSelectionProps & {onClose(): void}>) {
  const {t} = useTranslation('products');
  const [text, setText] = useState('');
  const products = useProductList({text}, isEligible);
  const {scanIfKnown, choiceSheet} = useProductScan(isEligible, onSelect);
  const createAction = onCreate && {
    label: t('form.newTitle'),
    onPress: () => onCreate(text.trim()),
  };

  function searchCode(code: string): boolean {
    setText(code);
    return scanIfKnown(code);
  }

  return (
    <Sheet
      isFullHeight
      title={t('picker.title')}
      onClose={onClose}
      toolbar={
        <SearchBar
          placeholder={t('list.search')}
          value={text}
          onChange={setText}
          onSubmitEditing={event => scanIfKnown(event.nativeEvent.text)}
          trailing={<ScanButton onScan={searchCode} />}
        />
      }>
      <List
        items={products}
        getKey={product => product.id}
        renderItem={product => (
          <ListRow
            title={product.name}
            subtitle={product.sku ?? undefined}
            leading={<ProductAvatar product={product} />}
            trailing={<StockBadge product={product} />}
            onPress={() => onSelect({product})}
          />
        )}
        empty={
          text === '' ? (
            <EmptyState
              icon="cube-outline"
              title={t('picker.empty')}
              message={t('picker.emptyHint')}
              action={createAction}
            />
          ) : (
            <NoResultsState action={createAction} />
          )
        }
      />
      <HardwareScannerInput isInModal onScan={searchCode} />
      {choiceSheet}
      {children}
    </Sheet>
  );
}
