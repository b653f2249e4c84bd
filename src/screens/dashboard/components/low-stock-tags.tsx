import {useTranslation} from 'react-i18next';
import {AppText, ChipScroller, Section, Touchable} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {useAppNavigation} from '../../../hooks/use-app-navigation';
import {usePermission} from '../../../hooks/use-permission';
import {useStoreSelector} from '../../../hooks/use-store-selector';
import {listLowStockProducts} from '../../../services/stock-level.service';
import {STOCK_TOPICS} from '../../../storage/record-groups';

const MAX_TAG_COUNT = 10;

export function LowStockTags() {
  const {t} = useTranslation(['dashboard', 'common']);
  const {formatQuantity} = useFormat();
  const navigation = useAppNavigation();
  const canListProducts = usePermission('productList');
  const lowStock = useStoreSelector(listLowStockProducts, STOCK_TOPICS);
  if (lowStock.length === 0) {
    return null;
  }
  const seeAll = {
    label: t('common:actions.seeAll'),
    onPress: () =>
      navigation.popTo('Tabs', {screen: 'Products', params: {filter: 'low'}}),
  };
  return (
    <Section
      className="-mt-3"
      title={t('lowStock.title', {total: lowStock.length})}
      action={canListProducts ? seeAll : undefined}>
      <ChipScroller>
        {lowStock.slice(0, MAX_TAG_COUNT).map(({product, qty}) => (
          <Touchable
            key={product.id}
            className="min-h-11 flex-row items-center gap-2 rounded-button bg-negative-wash px-3"
            onPress={() =>
              navigation.navigate('StockCard', {productId: product.id})
            }>
            <AppText variant="control" numberOfLines={1} className="max-w-44">
              {product.name}
            </AppText>
            <AppText variant="captionStrong" tone="negative">
              {formatQuantity(qty, product.unit)}
            </AppText>
          </Touchable>
        ))}
      </ChipScroller>
    </Section>
  );
}
