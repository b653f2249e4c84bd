import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState, List} from '../../../components';
import type {CartLine} from '../../../domain/cart';
import {useIsHistoryLoaded} from '../../../hooks/use-session';
import {useStoreSelector} from '../../../hooks/use-store-selector';
import {
  findShortProductIds,
  type PricedCart,
} from '../../../services/cart.service';
import {STOCK_TOPICS} from '../../../storage/record-groups';
import {CartLineRow} from './cart-line-row';
import {LineSheet} from './line-sheet';

/** Lists the newest line first, so that each scan shows without scrolling. */
export function CartLines({pricedCart}: {pricedCart: PricedCart | undefined}) {
  const {t} = useTranslation('till');
  const isHistoryLoaded = useIsHistoryLoaded();
  const [editedLine, setEditedLine] = useState<CartLine>();
  const shortProductIds = useStoreSelector(
    context => findShortProductIds(context, pricedCart?.cart),
    STOCK_TOPICS,
  );
  return (
    <View className="flex-1">
      <List
        items={[...(pricedCart?.lines ?? [])].reverse()}
        getKey={line => String(line.cartLine.id)}
        renderItem={line => (
          <CartLineRow
            line={line}
            isStockShort={
              isHistoryLoaded &&
              line.productId !== null &&
              shortProductIds.has(line.productId)
            }
            onEdit={() => setEditedLine(line.cartLine)}
          />
        )}
        empty={
          <EmptyState
            icon="cart-outline"
            title={t('cart.emptyTitle')}
            message={t('cart.emptyMessage')}
          />
        }
      />
      {editedLine && (
        <LineSheet
          item={editedLine}
          lineId={editedLine.id}
          onClose={() => setEditedLine(undefined)}
        />
      )}
    </View>
  );
}
