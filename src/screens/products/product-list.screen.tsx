import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActionSheet,
  Chip,
  ChipScroller,
  EmptyState,
  Fab,
  HardwareScannerInput,
  IconButton,
  List,
  NoResultsState,
  Screen,
  SearchBar,
  SectionLabel,
} from '../../components';
import {useAppNavigation} from '../../hooks/use-app-navigation';
import {useDisclosure} from '../../hooks/use-disclosure';
import {useIsWideLayout} from '../../hooks/use-layout';
import {usePermission} from '../../hooks/use-permission';
import type {ScreenProps} from '../../navigation/types';
import {
  PRODUCT_FILTERS,
  type ProductListQuery,
} from '../../services/product-list.service';
import {CategoryChip} from './components/category-chip';
import {ProductCard} from './components/product-card';
import {ScanButton} from './components/scan-button';
import {useOtherStores} from './use-other-stores';
import {useProductList} from './use-product-list';

function CatalogueMenu() {
  const {t} = useTranslation('products');
  const navigation = useAppNavigation();
  const menu = useDisclosure();
  const hasOtherStores = useOtherStores().storeOptions.length > 0;
  const importAction = {
    label: t('list.import'),
    description: t('list.importHint'),
    icon: 'document-text-outline' as const,
    onPress: () => navigation.navigate('ImportProducts'),
  };
  const copyAction = {
    label: t('copy.action'),
    description: t('copy.actionHint'),
    icon: 'copy-outline' as const,
    onPress: () => navigation.navigate('CopyProducts'),
  };
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant="tinted"
        tone="brand"
        label={t('list.menu')}
        onPress={menu.open}
      />
      {menu.isOpen && (
        <ActionSheet
          title={t('list.menu')}
          actions={hasOtherStores ? [importAction, copyAction] : [importAction]}
          onClose={menu.close}
        />
      )}
    </>
  );
}

export function ProductListScreen({
  navigation,
  route,
}: ScreenProps<'Products'>) {
  const {t} = useTranslation('products');
  const isOwner = usePermission('owner');
  const isWide = useIsWideLayout();
  const [query, setQuery] = useState<ProductListQuery>(route.params ?? {});
  const [appliedParams, setAppliedParams] = useState(route.params);
  // A tab stays mounted, so a later link to one of its filters arrives as new params.
  if (route.params !== appliedParams) {
    setAppliedParams(route.params);
    setQuery(route.params ?? {});
  }
  const {text = '', category, filter = 'all'} = query;
  const products = useProductList(query);
  const updateQuery = (changes: ProductListQuery) =>
    setQuery({...query, ...changes});
  const searchCode = (code: string) => setQuery({text: code});
  const addAction = {
    label: t('list.add'),
    onPress: () => navigation.navigate('ProductForm'),
  };

  function renderEmptyState() {
    if (text !== '' || category !== undefined) {
      return (
        <NoResultsState
          action={{label: t('list.showAll'), onPress: () => setQuery({})}}
        />
      );
    }
    if (filter !== 'all') {
      return (
        <EmptyState
          icon="funnel-outline"
          title={t(`list.emptyFilter.${filter}`)}
          action={{label: t('list.showAll'), onPress: () => setQuery({})}}
        />
      );
    }
    return isOwner ? (
      <EmptyState
        icon="cube-outline"
        title={t('list.empty')}
        message={t('list.emptyHint')}
        action={addAction}
        secondaryAction={{
          label: t('list.import'),
          onPress: () => navigation.navigate('ImportProducts'),
        }}
      />
    ) : (
      <EmptyState
        icon="cube-outline"
        title={t('list.empty')}
        message={t('list.emptyCashierHint')}
      />
    );
  }

  return (
    <Screen
      floating={isOwner && <Fab {...addAction} />}
      toolbar={
        <>
          <SearchBar
            placeholder={t('list.search')}
            value={text}
            onChange={value => updateQuery({text: value})}
            trailing={
              <>
                <ScanButton onScan={searchCode} />
                {isOwner && <CatalogueMenu />}
              </>
            }
          />
          <ChipScroller>
            <CategoryChip
              value={category}
              onChange={value => updateQuery({category: value})}
            />
            {PRODUCT_FILTERS.map(value => (
              <Chip
                key={value}
                role="radio"
                aria-checked={value === filter}
                label={t(`list.filters.${value}`)}
                isSelected={value === filter}
                onPress={() => updateQuery({filter: value})}
              />
            ))}
          </ChipScroller>
        </>
      }>
      <List
        items={products}
        columnCount={isWide ? 4 : 2}
        getKey={product => product.id}
        renderItem={product => (
          <ProductCard
            product={product}
            onPress={() =>
              navigation.navigate('StockCard', {productId: product.id})
            }
          />
        )}
        header={
          products.length > 0 && (
            <SectionLabel
              title={t('list.count', {count: products.length})}
              action={
                isOwner && (filter === 'low' || filter === 'out')
                  ? {
                      label: t('list.restock'),
                      onPress: () => navigation.navigate('RestockList'),
                    }
                  : undefined
              }
            />
          )
        }
        empty={renderEmptyState()}
      />
      <HardwareScannerInput onScan={searchCode} />
    </Screen>
  );
}
