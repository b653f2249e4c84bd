import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Amount, AppText, Card} from '../../../components';
import type {Money} from '../../../models/common.model';

/** From this amount, the figure needs smaller type to fit a 360-point screen. */
const LONG_BALANCE = 1_000_000_000;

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
          variant={Math.abs(balance) < LONG_BALANCE ? 'display' : 'headline'}
          tone={balance < 0 ? 'negative' : 'brand'}
        />
      </View>
      {children}
    </Card>
  );
}
