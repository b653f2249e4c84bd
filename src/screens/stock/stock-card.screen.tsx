import {useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Banner,
  Button,
  EmptyState,
  ListRow,
  QueryList,
  Screen,
  Section,
  SectionLabel,
} from '../../components';
import {useFormat} from '../../context/format.context';
import {useNotice} from '../../context/notice.context';
import {useStoreContext} from '../../context/store.context';
import {hasOwnStock, isBundle} from '../../domain/product';
import {useAppNavigation} from '../../hooks/use-app-navigation';
import {useDisclosure} from '../../hooks/use-disclosure';
import {usePermission} from '../../hooks/use-permission';
import {useIsHistoryLoaded} from '../../hooks/use-session';
import {useStoreInfiniteQuery} from '../../hooks/use-store-query';
import {useStoreSelector} from '../../hooks/use-store-selector';
import type {Product} from '../../models/product.model';
import type {ScreenProps} from '../../navigation/types';
import {findProduct, restoreProduct} from '../../services/product.service';
import {readStockCard} from '../../services/stock.service';
import {STOCK_TOPICS} from '../../storage/record-groups';
import {ProductAvatar} from '../products/components/product-avatar';
import {StockBadge} from '../products/components/stock-badge';
import {HistoryGate} from '../startup/history-gate';
import {AdjustStockSheet} from './components/adjust-stock-sheet';
import {LedgerRow} from './components/ledger-row';
import {ProductMenu} from './components/product-menu';
import {ProductSummary} from './components/product-summary';

function BundleComponents({bundle}: {bundle: Product}) {
  const {t} = useTranslation('products');
  const {formatQuantity} = useFormat();
  const navigation = useAppNavigation();
  const context = useStoreContext();
  return (
    <Section title={t('bundle.title')}>
      {bundle.components.map(({productId, qty}) => {
        const product = findProduct(context, productId);
        return (
          product && (
            <ListRow
              key={productId}
              title={product.name}
              subtitle={formatQuantity(qty, product.unit)}
              leading={<ProductAvatar product={product} />}
              trailing={<StockBadge product={product} />}
              onPress={() => navigation.push('StockCard', {productId})}
            />
          )
        );
      })}
    </Section>
  );
}

function ProductActions({
  product,
  canAdjust,
}: {
  product: Product;
  canAdjust: boolean;
}) {
  const {t} = useTranslation(['stock', 'products', 'common']);
  const navigation = useAppNavigation();
  const context = useStoreContext();
  const {showSuccess} = useNotice();
  const isOwner = usePermission('owner');
  const adjustSheet = useDisclosure();

  async function submitRestore() {
    await restoreProduct(context, product.id);
    showSuccess(t('products:archive.restored', {name: product.name}));
  }

  return (
    <View className="flex-row items-center gap-2">
      {isOwner && !product.archived && <ProductMenu product={product} />}
      {isOwner && (
        <Button
          variant="tinted"
          label={t('common:actions.edit')}
          className="grow"
          onPress={() =>
            navigation.navigate('ProductForm', {productId: product.id})
          }
        />
      )}
      {isOwner && product.archived && (
        <Button
          label={t('common:actions.restore')}
          className="grow"
          onPress={submitRestore}
        />
      )}
      {canAdjust && (
        <Button
          label={t('adjust.title')}
          className="shrink grow"
          onPress={adjustSheet.open}
        />
      )}
      {adjustSheet.isOpen && (
        <AdjustStockSheet product={product} onClose={adjustSheet.close} />
      )}
    </View>
  );
}

function StockCard({product}: {product: Product}) {
  const {t} = useTranslation(['stock', 'products']);
  const navigation = useAppNavigation();
  const isOwner = usePermission('owner');
  const isTracked = hasOwnStock(product);
  const canAdjust =
    usePermission('stockAdjustments') && isTracked && !product.archived;
  const isHistoryLoaded = useIsHistoryLoaded();
  const ledgerQuery = useStoreInfiniteQuery({
    key: ['stockCard', product.id],
    topics: STOCK_TOPICS,
    isEnabled: isHistoryLoaded,
    read: (context, cursor) => readStockCard(context, product.id, {cursor}),
  });

  useLayoutEffect(() => {
    navigation.setOptions({
      title: isTracked ? t('card.title') : t('card.productTitle'),
    });
  }, [navigation, isTracked, t]);

  return (
    <Screen
      footer={
        (isOwner || canAdjust) && (
          <ProductActions product={product} canAdjust={canAdjust} />
        )
      }>
      <QueryList
        query={ledgerQuery}
        getKey={entry => entry.id}
        renderItem={entry => <LedgerRow entry={entry} />}
        header={
          <>
            {product.archived && (
              <Banner
                icon="archive-outline"
                message={t('products:archive.notice')}
              />
            )}
            <ProductSummary product={product} />
            {isBundle(product) && <BundleComponents bundle={product} />}
            <HistoryGate>
              {(isTracked || !!ledgerQuery.data?.length) && (
                <SectionLabel title={t('card.movements')} className="pt-2" />
              )}
            </HistoryGate>
          </>
        }
        empty={
          isTracked && (
            <EmptyState
              icon="swap-vertical-outline"
              title={t('card.empty')}
              message={t('card.emptyHint')}
            />
          )
        }
      />
    </Screen>
  );
}

export function StockCardScreen({route}: ScreenProps<'StockCard'>) {
  const {t} = useTranslation('stock');
  const product = useStoreSelector(
    context => findProduct(context, route.params.productId),
    ['products'],
  );
  return product ? (
    <StockCard product={product} />
  ) : (
    <Screen>
      <EmptyState
        icon="cloud-download-outline"
        title={t('card.missing')}
        message={t('card.missingHint')}
      />
    </Screen>
  );
}
