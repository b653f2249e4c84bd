import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  Card,
  IconTile,
  List,
  ListRow,
  QueryScreen,
  Screen,
  SectionLabel,
  SummaryRow,
} from '../../components';
import {useFormat} from '../../context/format.context';
import {getPosition} from '../../domain/position';
import {useStoreQuery} from '../../hooks/use-store-query';
import type {ScreenProps} from '../../navigation/types';
import {
  readStockMovement,
  type StockMovementDetail,
} from '../../services/stock.service';
import {STOCK_TOPICS} from '../../storage/record-groups';
import {ProductAvatar} from '../products/components/product-avatar';
import {QtyChange} from './components/qty-change';
import {ENTRY_ICONS, useEntryLabel} from './entry-labels';

function MovementHeader({movement, isCancelled}: StockMovementDetail) {
  const {t} = useTranslation(['stock', 'products', 'common']);
  const {formatDateTime} = useFormat();
  const getEntryLabel = useEntryLabel();
  const {type, otherStore, note} = movement;
  return (
    <>
      <Card>
        <View className="flex-row items-center gap-3 pb-2">
          <IconTile name={ENTRY_ICONS[type]} size="large" />
          <AppText role="heading" variant="heading" className="flex-1">
            {getEntryLabel({...movement, cancelled: isCancelled})}
          </AppText>
        </View>
        {otherStore && (
          <SummaryRow
            label={
              type === 'transfer_in'
                ? t('movement.fromStore')
                : t('movement.toStore')
            }
            value={otherStore.name}
          />
        )}
        <SummaryRow
          label={t('common:labels.date')}
          value={formatDateTime(getPosition(movement).at)}
        />
        <SummaryRow
          label={t('movement.recordedBy')}
          value={movement.employeeName}
        />
        {!!note && <SummaryRow label={t('common:labels.note')} value={note} />}
      </Card>
      <SectionLabel
        title={t('products:list.count', {count: movement.lines.length})}
        className="pt-2"
      />
    </>
  );
}

export function StockMovementScreen({
  navigation,
  route,
}: ScreenProps<'StockMovementDetail'>) {
  const position = route.params.movement;
  const {t} = useTranslation('stock');
  const {formatQuantity} = useFormat();
  const query = useStoreQuery({
    key: ['stockMovement', position.id],
    topics: STOCK_TOPICS,
    read: context => readStockMovement(context, position),
  });
  return (
    <QueryScreen query={query}>
      {detail => (
        <Screen>
          <List
            items={detail.lines}
            getKey={({entry}) => entry.id}
            header={<MovementHeader {...detail} />}
            renderItem={({product, entry}) => (
              <ListRow
                title={product.name}
                subtitle={t('movement.change', {
                  before: formatQuantity(entry.balanceAfter - entry.qtyChange),
                  after: formatQuantity(entry.balanceAfter, product.unit),
                })}
                leading={<ProductAvatar product={product} />}
                trailing={<QtyChange value={entry.qtyChange} />}
                onPress={() =>
                  navigation.push('StockCard', {productId: product.id})
                }
              />
            )}
            empty={null}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
