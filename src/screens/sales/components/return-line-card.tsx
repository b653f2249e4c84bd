import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Card, Checkbox, Stepper} from '../../../components';
import {useFormat} from '../../../context/format.context';
import type {ReturnableLine} from '../../../domain/sale-returns';
import type {ReturnLine} from '../../../models/sale-event.model';

interface ReturnLineCardProps {
  line: ReturnableLine;
  selection: ReturnLine;
  onChange(selection: ReturnLine): void;
  onEditQuantity(): void;
}

export function ReturnLineCard({
  line: {saleLine, remainingQty},
  selection,
  onChange,
  onEditQuantity,
}: ReturnLineCardProps) {
  const {t} = useTranslation('sales');
  const {formatMoney, formatQuantity} = useFormat();
  return (
    <Card padding="small">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <AppText variant="rowTitle">{saleLine.name}</AppText>
          <AppText variant="caption" tone="muted">
            {t('return.returnable', {
              quantity: formatQuantity(remainingQty, saleLine.unit),
              price: formatMoney(saleLine.price),
            })}
          </AppText>
        </View>
        <Stepper
          label={saleLine.name}
          value={selection.qty}
          max={remainingQty}
          onChange={qty => onChange({...selection, qty})}
          onPressValue={onEditQuantity}
        />
      </View>
      {selection.qty > 0 && (
        <View className="-mb-2">
          <Checkbox
            label={t('return.damaged')}
            value={selection.damaged}
            onChange={damaged => onChange({...selection, damaged})}
          />
        </View>
      )}
    </Card>
  );
}
