import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  ChipRow,
  EmptyState,
  Fab,
  ListRow,
  QueryList,
  Screen,
} from '../../components';
import {useFormat} from '../../context/format.context';
import {useStoreContext} from '../../context/store.context';
import {getPosition} from '../../domain/position';
import {hasOwnStock} from '../../domain/product';
import {useAppNavigation} from '../../hooks/use-app-navigation';
import {useDisclosure} from '../../hooks/use-disclosure';
import {useStoreInfiniteQuery} from '../../hooks/use-store-query';
import type {Product} from '../../models/product.model';
import type {StockMovement} from '../../models/stock.model';
import {findProduct} from '../../services/product.service';
import {readStockMovements} from '../../services/stock.service';
import {ProductPickerSheet} from '../products/components/product-picker-sheet';
import {HistoryGate} from '../startup/history-gate';
import {AdjustStockSheet} from './components/adjust-stock-sheet';
import {QtyChange} from './components/qty-change';
import {ENTRY_ICONS, useEntryLabel} from './entry-labels';

const FILTERS = ['all', 'adjust', 'count', 'transfer'] as const;
const TYPES_BY_FILTER = {
  all: undefined,
  adjust: ['adjust'],
  count: ['count'],
  transfer: ['transfer_in', 'transfer_out'],
} as const;

function MovementRow({movement}: {movement: StockMovement}) {
  const {t} = useTranslation('products');
  const {formatDateTime} = useFormat();
  const getEntryLabel = useEntryLabel();
  const navigation = useAppNavigation();
  const context = useStoreContext();
  const position = getPosition(movement);
  const onlyLine = movement.lines.length === 1 ? movement.lines[0] : undefined;
  const product = onlyLine && findProduct(context, onlyLine.productId);
  return (
    <ListRow
      icon={ENTRY_ICONS[movement.type]}
      title={product?.name ?? t('list.count', {count: movement.lines.length})}
      subtitle={[getEntryLabel(movement), movement.otherStore?.name]
        .filter(Boolean)
        .join(' · ')}
      trailing={
        onlyLine &&
        movement.type !== 'count' && <QtyChange value={onlyLine.qty} />
      }
      onPress={() =>
        navigation.navigate('StockMovementDetail', {movement: position})
      }>
      <AppText
        variant="caption"
        tone="muted">{`${formatDateTime(position.at)} · ${movement.employeeName}`}</AppText>
    </ListRow>
  );
}

function AdjustmentFlow({onClose}: {onClose(): void}) {
  const [product, setProduct] = useState<Product>();
  return (
    <ProductPickerSheet
      isEligible={hasOwnStock}
      onSelect={match => setProduct(match.product)}
      onClose={onClose}>
      {product && <AdjustStockSheet product={product} onClose={onClose} />}
    </ProductPickerSheet>
  );
}

export function StockHistoryScreen() {
  const {t} = useTranslation('stock');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const adjustment = useDisclosure();
  const adjustAction = {label: t('adjust.title'), onPress: adjustment.open};
  const query = useStoreInfiniteQuery({
    key: ['stockMovements', filter],
    topics: ['stockMovements', 'products'],
    read: (context, cursor) =>
      readStockMovements(context, {cursor, types: TYPES_BY_FILTER[filter]}),
  });
  return (
    <HistoryGate isScreen>
      <Screen
        toolbar={
          <ChipRow
            options={FILTERS.map(value => ({
              value,
              label: t(`history.filters.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
        }
        floating={<Fab {...adjustAction} />}>
        <QueryList
          query={query}
          getKey={movement => movement.id}
          renderItem={movement => <MovementRow movement={movement} />}
          empty={
            <EmptyState
              icon="options-outline"
              title={t('history.empty')}
              message={t('history.emptyHint')}
              action={adjustAction}
            />
          }
        />
        {adjustment.isOpen && <AdjustmentFlow onClose={adjustment.close} />}
      </Screen>
    </HistoryGate>
  );
}
