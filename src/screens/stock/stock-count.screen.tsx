import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  ChipRow,
  EmptyState,
  HardwareScannerInput,
  IconButton,
  List,
  NoResultsState,
  QueryScreen,
  ScannerSheet,
  Screen,
  SearchBar,
} from '../../components';
import {useFormat} from '../../context/format.context';
import {useNotice} from '../../context/notice.context';
import {useStoreContext} from '../../context/store.context';
import {hasOwnStock} from '../../domain/product';
import {useDisclosure} from '../../hooks/use-disclosure';
import type {Product} from '../../models/product.model';
import {
  addCountedQty,
  type CountLine,
} from '../../services/stock-count.service';
import {CategoryChip} from '../products/components/category-chip';
import {useProductList} from '../products/use-product-list';
import {useProductScan} from '../products/use-product-scan';
import {HistoryGate} from '../startup/history-gate';
import {CountFooter} from './components/count-footer';
import {CountLineSheet} from './components/count-line-sheet';
import {CountRow} from './components/count-row';
import {useCountDraft, useSetCachedDraft} from './use-count-draft';

const FILTERS = ['all', 'uncounted', 'counted'] as const;

function CountList({draft}: {draft: readonly CountLine[]}) {
  const {t} = useTranslation(['stock', 'products', 'common']);
  const {formatQuantity} = useFormat();
  const {showError} = useNotice();
  const context = useStoreContext();
  const setCachedDraft = useSetCachedDraft();
  const scanner = useDisclosure();
  const [text, setText] = useState('');
  const [category, setCategory] = useState<string>();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const [editedProduct, setEditedProduct] = useState<Product>();
  const [scannedProduct, setScannedProduct] = useState<Product>();
  const linesByProductId = useMemo(
    () => new Map(draft.map(line => [line.productId, line])),
    [draft],
  );
  const isListed = useCallback(
    (product: Product) =>
      hasOwnStock(product) &&
      (filter === 'all' ||
        linesByProductId.has(product.id) === (filter === 'counted')),
    [filter, linesByProductId],
  );
  const products = useProductList({text, category}, isListed);
  const {scanCode, scanIfKnown, choiceSheet} = useProductScan(
    hasOwnStock,
    ({product, extraUnit}) => {
      setScannedProduct(product);
      addCountedQty(context, product.id, extraUnit?.factor).then(
        setCachedDraft,
        showError,
      );
    },
  );

  const scannedLine = scannedProduct && linesByProductId.get(scannedProduct.id);
  const lastScanBanner = scannedLine && (
    <Banner
      tone="positive"
      message={`${scannedProduct.name}: ${formatQuantity(scannedLine.qty, scannedProduct.unit)}`}
      action={{
        label: t('count.typeQty'),
        onPress: () => setEditedProduct(scannedProduct),
      }}
    />
  );
  const sheets = (
    <>
      {choiceSheet}
      {editedProduct && (
        <CountLineSheet
          product={editedProduct}
          line={linesByProductId.get(editedProduct.id)}
          onClose={() => setEditedProduct(undefined)}
        />
      )}
    </>
  );

  return (
    <Screen
      footer={draft.length > 0 && <CountFooter countedCount={draft.length} />}
      toolbar={
        <>
          <SearchBar
            placeholder={t('products:list.search')}
            value={text}
            onChange={setText}
            onSubmitEditing={event =>
              scanIfKnown(event.nativeEvent.text) && setText('')
            }
            trailing={
              <IconButton
                icon="barcode-outline"
                variant="filled"
                label={t('common:scanner.title')}
                onPress={scanner.open}
              />
            }
          />
          <ChipRow
            options={FILTERS.map(value => ({
              value,
              label: t(`count.filters.${value}`),
            }))}
            value={filter}
            onChange={setFilter}>
            <CategoryChip value={category} onChange={setCategory} />
          </ChipRow>
          {!scanner.isOpen && lastScanBanner}
        </>
      }>
      <List
        items={products}
        getKey={product => product.id}
        header={
          draft.length === 0 &&
          products.length > 0 && (
            <Banner tone="brand" message={t('count.intro')} />
          )
        }
        renderItem={product => (
          <CountRow
            product={product}
            line={linesByProductId.get(product.id)}
            onPress={() => setEditedProduct(product)}
          />
        )}
        empty={
          text === '' ? (
            <EmptyState
              icon="clipboard-outline"
              title={t(`count.empty.${filter}`)}
              message={filter === 'all' ? t('count.emptyHint') : undefined}
            />
          ) : (
            <NoResultsState />
          )
        }
      />
      <HardwareScannerInput onScan={scanCode} />
      {scanner.isOpen ? (
        <ScannerSheet
          subtitle={t('count.scanHint')}
          footer={
            <Button label={t('common:actions.done')} onPress={scanner.close} />
          }
          onScan={scanCode}
          onClose={scanner.close}>
          {lastScanBanner}
          {sheets}
        </ScannerSheet>
      ) : (
        sheets
      )}
    </Screen>
  );
}

export function StockCountScreen() {
  const query = useCountDraft();
  return (
    <HistoryGate isScreen>
      <QueryScreen query={query}>
        {draft => <CountList draft={draft} />}
      </QueryScreen>
    </HistoryGate>
  );
}
