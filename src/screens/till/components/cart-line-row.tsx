import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Amount,
  AppText,
  Badge,
  Button,
  Card,
  Icon,
  Stepper,
  Touchable,
} from '../../../components';
import {useFormat} from '../../../context/format.context';
import type {PricedLine} from '../../../domain/cart-pricing';
import {calculateLineAmount} from '../../../domain/sale-totals';
import {useCartActions} from '../use-cart-actions';

interface CartLineRowProps {
  line: PricedLine;
  isStockShort?: boolean;
  onEdit?(): void;
}

function LineDetails({line, isStockShort}: CartLineRowProps) {
  const {t} = useTranslation('till');
  const {formatMoney} = useFormat();
  if (line.catalogueChange === 'unavailable') {
    return <Badge isSolid tone="negative" label={t('line.unavailable')} />;
  }
  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      <AppText isTabular variant="caption" tone="muted">
        {[formatMoney(line.price), line.unit].filter(Boolean).join('/')}
      </AppText>
      {line.hasQuantityPrice && (
        <Badge tone="positive" label={t('line.quantityPrice')} />
      )}
      {line.listPrice !== undefined && (
        <Badge tone="brand" label={t('line.priceChanged')} />
      )}
      {line.discount > 0 && (
        <Badge
          tone="positive"
          label={t('line.discountBadge', {amount: formatMoney(line.discount)})}
        />
      )}
      {line.catalogueChange === 'repriced' && (
        <Badge
          tone="caution"
          label={t('line.repriced', {
            price: formatMoney(line.cartLine.initialPrice),
          })}
        />
      )}
      {line.catalogueChange === 'archived' && (
        <Badge tone="caution" label={t('line.archived')} />
      )}
      {isStockShort && <Badge tone="caution" label={t('line.stockShort')} />}
    </View>
  );
}

export function CartLineRow({line, isStockShort, onEdit}: CartLineRowProps) {
  const {t} = useTranslation('till');
  const {removeLine, setLineQuantity} = useCartActions();
  const isAvailable = line.catalogueChange !== 'unavailable';
  const editLine = isAvailable ? onEdit : undefined;
  return (
    <Card padding="small" testID="cart-line" className="gap-1.5">
      <Touchable
        accessibilityHint={t('line.edit', {name: line.name})}
        onPress={editLine}
        className="min-h-11 flex-row gap-2">
        <View className="flex-1 gap-0.5">
          <AppText variant="rowTitle">{line.name}</AppText>
          <LineDetails line={line} isStockShort={isStockShort} />
          {!!line.note && <AppText variant="caption">{line.note}</AppText>}
        </View>
        {editLine && <Icon name="create-outline" tone="muted" />}
      </Touchable>
      {isAvailable ? (
        <View className="flex-row flex-wrap items-center justify-between">
          <Stepper
            label={line.name}
            value={line.qty}
            onChange={qty => setLineQuantity(line.cartLine, qty)}
            onPressValue={editLine}
          />
          <Amount value={calculateLineAmount(line)} variant="heading" />
        </View>
      ) : (
        <Button
          variant="tinted"
          tone="negative"
          size="small"
          label={t('line.remove')}
          onPress={() => removeLine(line.cartLine.id)}
        />
      )}
    </Card>
  );
}
