import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Amount, AppText, Card} from '../../../components';
import type {Money} from '../../../models/common.model';

interface BalanceCardProps extends PropsWithChildren {
  label: string;
  balance: Money;
  testID: string;
}

export function BalanceCard({
  label,
  balance,
  testID,
  children,
}: BalanceCardProps) {
  return (
    <Card radius="large" padding="small" className="gap-3">
      <View accessible className="px-1 pt-1">
        <AppText variant="label" tone="muted">
          {label}
        </AppText>
        <Amount
          testID={testID}
          value={balance}
          variant="display"
          tone={balance < 0 ? 'negative' : 'brand'}
        />
      </View>
      {children}
    </Card>
  );
}
