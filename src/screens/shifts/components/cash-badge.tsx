import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Icon, Touchable} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {usePermission} from '../../../hooks/use-permission';
import {useIsHistoryLoaded} from '../../../hooks/use-session';
import {
  useStoreSelector,
  useStoreSettings,
} from '../../../hooks/use-store-selector';
import {getBookBalance} from '../../../services/cash-book.service';
import {getDrawerBookId} from '../../../services/shifts/shift.service';
import type {StoreContext} from '../../../services/store-context';
import {CASH_TOPICS} from '../../../storage/record-groups';
import {useOpenShift} from '../use-shift';

interface BadgeFrameProps {
  label: string;
  value: string;
  onPress(): void;
}

function BadgeFrame({label, value, onPress}: BadgeFrameProps) {
  return (
    <Touchable
      testID="cash-badge"
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-3 self-stretch rounded-button bg-surface px-3 py-2">
      <Icon name="cash-outline" size={22} tone="brand" />
      <View className="flex-1">
        <AppText variant="label" tone="muted" numberOfLines={1}>
          {label}
        </AppText>
        <AppText
          isTabular
          adjustsFontSizeToFit
          variant="rowTitle"
          numberOfLines={1}>
          {value}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={16} tone="muted" />
    </Touchable>
  );
}

function getDrawerBalance(context: StoreContext) {
  return getBookBalance(context, getDrawerBookId(context));
}

function BalanceBadge({onPress}: {onPress(): void}) {
  const {t} = useTranslation('shifts');
  const {formatMoney} = useFormat();
  const balance = useStoreSelector(getDrawerBalance, [
    ...CASH_TOPICS,
    'paymentMethods',
  ]);
  return (
    <BadgeFrame
      label={t('badge.cashOnHand')}
      value={formatMoney(balance)}
      onPress={onPress}
    />
  );
}

function OpeningFloatBadge({onPress}: {onPress(): void}) {
  const {t} = useTranslation('shifts');
  const {formatMoney, formatTime} = useFormat();
  const opening = useOpenShift();
  return opening ? (
    <BadgeFrame
      label={t('badge.since', {time: formatTime(opening.at)})}
      value={t('badge.float', {amount: formatMoney(opening.openingFloat)})}
      onPress={onPress}
    />
  ) : (
    <BadgeFrame
      label={t('badge.drawer')}
      value={t('none.title')}
      onPress={onPress}
    />
  );
}

interface CashBadgeProps {
  onOpenRoute(name: 'CashBooks' | 'Shift'): void;
}

/** An owner sees the cash book's balance. A cashier sees only their float, so that their count stays blind. */
export function CashBadge({onOpenRoute}: CashBadgeProps) {
  const isOwner = usePermission('owner');
  const isHistoryLoaded = useIsHistoryLoaded();
  const {shiftsEnabled} = useStoreSettings();
  if (!isHistoryLoaded) {
    return null;
  }
  if (isOwner) {
    return <BalanceBadge onPress={() => onOpenRoute('CashBooks')} />;
  }
  return (
    shiftsEnabled && <OpeningFloatBadge onPress={() => onOpenRoute('Shift')} />
  );
}
