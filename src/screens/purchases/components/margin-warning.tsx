import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Button, Card, IconTile, SummaryRow} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {calculateMargin, suggestPrice} from '../../../domain/margin';
import {useDisclosure} from '../../../hooks/use-disclosure';
import {useStoreSelector} from '../../../hooks/use-store-selector';
import type {Money} from '../../../models/common.model';
import {getProduct} from '../../../services/product.service';
import type {CostIncrease} from '../../../services/purchase-effects.service';
import {NewPriceSheet} from './new-price-sheet';

const WARNING_PAGE_SIZE = 5;

/** Shows the margin before and after a cost increase, until the price is set or kept. */
function MarginWarning({increase}: {increase: CostIncrease}) {
  const {t} = useTranslation(['purchases', 'products']);
  const {currency, formatMoney, formatPercent} = useFormat();
  const sheet = useDisclosure();
  const [isResolved, setIsResolved] = useState(false);
  const {name, sellPrice} = useStoreSelector(
    context => getProduct(context, increase.productId),
    ['products'],
  );
  const {oldCost, newCost} = increase;

  function formatMargin(cost: Money): string {
    const {rate} = calculateMargin(sellPrice, cost);
    return rate === null ? t('margin.loss') : formatPercent(rate);
  }

  // A product with no price is an ingredient, and has no margin.
  if (isResolved || sellPrice === 0) {
    return null;
  }
  return (
    <Card role="group" aria-label={t('margin.title', {name})}>
      <View className="flex-row items-center gap-3 pb-2">
        <IconTile name="trending-up" tone="caution" />
        <AppText variant="rowTitle" className="flex-1">
          {t('margin.title', {name})}
        </AppText>
      </View>
      <SummaryRow
        label={t('products:fields.cost')}
        value={`${formatMoney(oldCost)} → ${formatMoney(newCost)}`}
      />
      <SummaryRow
        label={t('margin.atPrice', {amount: formatMoney(sellPrice)})}
        value={`${formatMargin(oldCost)} → ${formatMargin(newCost)}`}
        tone={newCost > sellPrice ? 'negative' : 'caution'}
      />
      <SummaryRow
        label={t('margin.suggestedPrice')}
        amount={suggestPrice(sellPrice, increase, currency)}
        tone="brand"
      />
      <View className="flex-row gap-3 pt-2">
        <Button
          variant="outlined"
          size="small"
          label={t('margin.keepPrice')}
          className="flex-1"
          onPress={() => setIsResolved(true)}
        />
        <Button
          size="small"
          label={t('margin.setPrice')}
          className="flex-1"
          onPress={sheet.open}
        />
      </View>
      {sheet.isOpen && (
        <NewPriceSheet
          increase={increase}
          onSaved={() => setIsResolved(true)}
          onClose={sheet.close}
        />
      )}
    </Card>
  );
}

export function MarginWarnings({
  increases,
}: {
  increases: readonly CostIncrease[];
}) {
  const {t} = useTranslation('purchases');
  const [shownCount, setShownCount] = useState(WARNING_PAGE_SIZE);
  const hiddenCount = increases.length - shownCount;
  return (
    <>
      {increases.slice(0, shownCount).map(increase => (
        <MarginWarning key={increase.productId} increase={increase} />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="tinted"
          icon="chevron-down"
          label={t('margin.showMore', {hiddenCount})}
          onPress={() => setShownCount(shownCount + WARNING_PAGE_SIZE)}
        />
      )}
    </>
  );
}
