import {useTranslation} from 'react-i18next';
import {Badge, type Tone} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {isBundle} from '../../../domain/product';
import type {StockStatus} from '../../../domain/stock-status';
import {useIsHistoryLoaded} from '../../../hooks/use-session';
import {useStoreSelector} from '../../../hooks/use-store-selector';
import type {Product} from '../../../models/product.model';
import {getAvailableStock} from '../../../services/stock-level.service';
import {STOCK_TOPICS} from '../../../storage/record-groups';

export const STOCK_TONES: Record<StockStatus, Tone> = {
  ok: 'positive',
  low: 'caution',
  out: 'negative',
};

/** Follows the product's stock. Renders nothing for a service, or while history loads. */
export function StockBadge({product}: {product: Product}) {
  const {t} = useTranslation('products');
  const {formatQuantity} = useFormat();
  const isHistoryLoaded = useIsHistoryLoaded();
  const stock = useStoreSelector(
    context => getAvailableStock(context, product),
    STOCK_TOPICS,
  );
  if (!stock || !isHistoryLoaded) {
    return null;
  }
  const qty = formatQuantity(stock.qty, product.unit);
  const labels: Record<StockStatus, string> = {
    ok: isBundle(product)
      ? t('badge.canMake', {qty: formatQuantity(stock.qty)})
      : t('badge.inStock', {qty}),
    low: t('badge.low', {qty}),
    out: stock.qty < 0 ? t('badge.inStock', {qty}) : t('badge.out'),
  };
  return (
    <Badge
      label={labels[stock.status]}
      tone={STOCK_TONES[stock.status]}
      isSolid={stock.status !== 'ok'}
    />
  );
}
