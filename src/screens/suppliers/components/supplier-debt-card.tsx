import {View} from 'react-native';
import {Amount, AppText, Card, IconTile} from '../../../components';
import type {Money} from '../../../models/common.model';

export function SupplierDebtCard({label, debt}: {label: string; debt: Money}) {
  const tone = debt > 0 ? 'negative' : 'positive';
  return (
    <Card className="flex-row items-center gap-3">
      <IconTile name={debt > 0 ? 'time-outline' : 'checkmark'} tone={tone} />
      <View className="flex-1">
        <AppText variant="label" tone="muted">
          {label}
        </AppText>
        <Amount
          testID="supplier-debt"
          value={debt}
          variant="stat"
          tone={tone}
        />
      </View>
    </Card>
  );
}
