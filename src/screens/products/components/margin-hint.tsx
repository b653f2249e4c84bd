import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {ONE_UNIT} from '../../../domain/arithmetic';
import {calculateStockValue} from '../../../domain/average-cost';
import {calculateMargin} from '../../../domain/margin';
import type {Money, Quantity} from '../../../models/common.model';

/** False for an empty or unreadable number field. */
function isFilledIn(value: number | null | undefined): value is number {
  return Number.isFinite(value);
}

interface MarginHintProps {
  price: Money | null | undefined;
  /** Per base unit. */
  cost: Money | null;
  /** Base units in the unit of `price`. */
  unitFactor?: Quantity | null;
}

/** Shows the profit or loss on one unit, once all figures are known. */
export function MarginHint({
  price,
  cost,
  unitFactor = ONE_UNIT,
}: MarginHintProps) {
  const {t} = useTranslation('products');
  const {formatMoney, formatPercent} = useFormat();
  if (!isFilledIn(price) || !isFilledIn(cost) || !isFilledIn(unitFactor)) {
    return null;
  }
  const {profit, rate} = calculateMargin(
    price,
    calculateStockValue(unitFactor, cost),
  );
  const amount = formatMoney(Math.abs(profit));
  return profit < 0 ? (
    <Badge
      tone="negative"
      icon="trending-down"
      label={t('margin.loss', {amount})}
    />
  ) : (
    <Badge
      tone={profit > 0 ? 'positive' : 'caution'}
      icon={profit > 0 ? 'trending-up' : 'remove'}
      label={t('margin.profit', {amount, rate: formatPercent(rate ?? 0)})}
    />
  );
}
