import {memo, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {
  EmptyState,
  List,
  NoResultsState,
  type Action,
} from '../../../components';
import {createCartItem} from '../../../domain/cart';
import {useAppNavigation} from '../../../hooks/use-app-navigation';
import {useIsWideLayout} from '../../../hooks/use-layout';
import {usePermission} from '../../../hooks/use-permission';
import {useStoreSelector} from '../../../hooks/use-store-selector';
import type {Product} from '../../../models/product.model';
import {
  isPhotoCatalogue,
  listFirstProducts,
} from '../../../services/catalogue.service';
import {listProducts} from '../../../services/product-list.service';
import type {StoreContext} from '../../../services/store-context';
import {useAddToCart} from '../use-add-to-cart';
import {CART_PANE_WIDTH} from './cart-pane';
import {LineSheet} from './line-sheet';
import {ProductTile} from './product-tile';

const MIN_COLUMN_WIDTH = 170;
const MIN_COLUMN_COUNT = 2;

interface ProductGridProps {
  searchText: string;
  category: string | null;
  /** Absent without the permission to sell typed items. */
  onTypeItem?(): void;
}

function useColumnCount(): number {
  const {width, fontScale} = useWindowDimensions();
  const gridWidth = useIsWideLayout() ? width - CART_PANE_WIDTH : width;
  return Math.max(
    MIN_COLUMN_COUNT,
    Math.floor(gridWidth / (MIN_COLUMN_WIDTH * fontScale)),
  );
}

function EmptyGrid({
  searchText,
  onTypeItem,
}: Omit<ProductGridProps, 'category'>) {
  const {t} = useTranslation('till');
  const navigation = useAppNavigation();
  const isOwner = usePermission('owner');
  const typeItemAction: Action | undefined = onTypeItem && {
    label: t('typedLine.sell'),
    icon: 'create-outline',
    onPress: onTypeItem,
  };
  if (searchText !== '') {
    return <NoResultsState action={typeItemAction} />;
  }
  return (
    <EmptyState
      icon="cube-outline"
      title={t('grid.emptyTitle')}
      message={isOwner ? t('grid.emptyOwner') : t('grid.emptyCashier')}
      action={
        isOwner
          ? {
              label: t('grid.addProduct'),
              icon: 'add',
              onPress: () => navigation.navigate('ProductForm', {}),
            }
          : undefined
      }
      secondaryAction={typeItemAction}
    />
  );
}

export const ProductGrid = memo(function ProductGrid({
  searchText,
  category,
  onTypeItem,
}: ProductGridProps) {
  const addToCart = useAddToCart();
  const columnCount = useColumnCount();
  const hasCover = useStoreSelector(isPhotoCatalogue, ['products']);
  const [optionsProduct, setOptionsProduct] = useState<Product>();
  const [hasReachedEnd, setHasReachedEnd] = useState(false);
  // The first page alone needs no search index, so the till opens without one.
  const isFirstPage = searchText === '' && category === null && !hasReachedEnd;

  const selectProducts = useCallback(
    (context: StoreContext) =>
      isFirstPage
        ? listFirstProducts(context)
        : listProducts(context, {
            text: searchText,
            category: category ?? undefined,
          }),
    [isFirstPage, searchText, category],
  );
  const products = useStoreSelector(selectProducts, ['products']);
  const addProduct = useCallback(
    (product: Product) => addToCart(createCartItem(product)),
    [addToCart],
  );

  return (
    <>
      <List
        scrollResetKey={`${category}/${searchText}`}
        testID="product-grid"
        items={products}
        columnCount={columnCount}
        getKey={product => product.id}
        renderItem={product => (
          <ProductTile
            product={product}
            hasCover={hasCover}
            onAdd={addProduct}
            onOpenOptions={setOptionsProduct}
          />
        )}
        onEndReached={isFirstPage ? () => setHasReachedEnd(true) : undefined}
        empty={<EmptyGrid searchText={searchText} onTypeItem={onTypeItem} />}
      />
      {optionsProduct && (
        <LineSheet
          item={createCartItem(optionsProduct)}
          onClose={() => setOptionsProduct(undefined)}
        />
      )}
    </>
  );
});
