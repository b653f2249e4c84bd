import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  Badge,
  Card,
  SummaryRow,
  type TextTone,
} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {calculateStockValue} from '../../../domain/average-cost';
import {hasOwnStock, isBundle} from '../../../domain/product';
import {usePermission} from '../../../hooks/use-permission';
import {useIsHistoryLoaded} from '../../../hooks/use-session';
import {useStoreSelector} from '../../../hooks/use-store-selector';
import type {Product} from '../../../models/product.model';
import {getStockLevel, getUnitCost} from '../../../services/product.service';
import {getAvailableStock} from '../../../services/stock-level.service';
import {COST_TOPICS, STOCK_TOPICS} from '../../../storage/record-groups';
import {MarginHint} from '../../products/components/margin-hint';
import {ProductAvatar} from '../../products/components/product-avatar';
import {ProductKindBadge} from '../../products/components/product-card';
import {STOCK_TONES} from '../../products/components/stock-badge';

interface FigureProps {
  label: string;
  value: string;
  tone: TextTone;
  testID?: string;
}

function Figure({label, value, tone, testID}: FigureProps) {
  return (
    <View className="min-w-[40%] grow rounded-field bg-raised px-3 py-2">
      <AppText variant="label" tone="muted">
        {label}
      </AppText>
      <AppText testID={testID} variant="stat" tone={tone} isTabular>
        {value}
      </AppText>
    </View>
  );
}

function StockFigure({product}: {product: Product}) {
  const {t} = useTranslation('stock');
  const {formatQuantity} = useFormat();
  const stock = useStoreSelector(
    context => getAvailableStock(context, product),
    STOCK_TOPICS,
  );
  return (
    stock && (
      <Figure
        testID="current-stock"
        label={
          isBundle(product)
            ? t('card.canMake')
            : t(`card.status.${stock.status}`)
        }
        value={formatQuantity(stock.qty, product.unit)}
        tone={STOCK_TONES[stock.status]}
      />
    )
  );
}

function CostRows({product}: {product: Product}) {
  const {t} = useTranslation('stock');
  const {cost, stockLevel} = useStoreSelector(
    context => ({
      cost: getUnitCost(context, product),
      stockLevel: getStockLevel(context, product.id),
    }),
    COST_TOPICS,
  );
  if (cost === null) {
    return (
      <SummaryRow
        label={t('card.cost')}
        value={t('card.costUnknown')}
        tone="caution"
      />
    );
  }
  return (
    <View>
      <SummaryRow
        testID="average-cost"
        label={isBundle(product) ? t('card.bundleCost') : t('card.cost')}
        amount={cost}
      />
      {hasOwnStock(product) && stockLevel > 0 && (
        <SummaryRow
          label={t('card.stockValue')}
          amount={calculateStockValue(stockLevel, cost)}
        />
      )}
      <View className="pt-1.5">
        <MarginHint price={product.sellPrice} cost={cost} />
      </View>
    </View>
  );
}

export function ProductSummary({product}: {product: Product}) {
  const {t} = useTranslation(['stock', 'products']);
  const {formatMoney, formatQuantity} = useFormat();
  const isOwner = usePermission('owner');
  const isHistoryLoaded = useIsHistoryLoaded();
  const {unit} = product;
  const identifiers = [product.category, product.sku, product.barcode]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <ProductAvatar product={product} size="large" />
        <View className="flex-1 gap-1">
          <AppText role="heading" variant="heading">
            {product.name}
          </AppText>
          {identifiers !== '' && (
            <AppText variant="caption" tone="muted">
              {identifiers}
            </AppText>
          )}
          <View className="flex-row flex-wrap gap-1">
            <ProductKindBadge product={product} />
            {product.taxExempt && (
              <Badge label={t('products:fields.taxExempt')} />
            )}
          </View>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2 pb-1.5 pt-3">
        {isHistoryLoaded && <StockFigure product={product} />}
        <Figure
          label={t('products:fields.sellPrice')}
          value={formatMoney(product.sellPrice)}
          tone="brand"
        />
      </View>
      {product.extraUnits.map(({name, factor, price}) => (
        <SummaryRow
          key={name}
          label={`${name} (${formatQuantity(factor, unit)})`}
          amount={price}
        />
      ))}
      {product.quantityPrices.map(({minQty, price}) => (
        <SummaryRow
          key={minQty}
          label={t('card.fromQty', {qty: formatQuantity(minQty, unit)})}
          amount={price}
        />
      ))}
      {hasOwnStock(product) && product.minStock > 0 && (
        <SummaryRow
          label={t('products:fields.minStock')}
          value={formatQuantity(product.minStock, unit)}
        />
      )}
      {isOwner && isHistoryLoaded && <CostRows product={product} />}
    </Card>
  );
}
