import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Amount, AppText} from '../../../components';
import {joinClassNames} from '../../../utils/class-names';
import type {TenderState} from '../use-tender';

/** From this amount, large type no longer fits a narrow phone. */
export const LONG_AMOUNT = 100_000_000;

function getBalance({exactAmount, change, shortfall, isOverpaid}: TenderState) {
  if (isOverpaid) {
    return {
      label: 'tender.nonCashLimit',
      value: exactAmount,
      className: 'bg-negative-fill',
      tone: 'onFill',
    } as const;
  }
  if (shortfall > 0) {
    return {
      label: 'tender.shortfall',
      value: shortfall,
      className: 'bg-caution-wash',
      tone: 'caution',
    } as const;
  }
  return change > 0
    ? ({
        label: 'tender.change',
        value: change,
        className: 'bg-change-fill',
        tone: 'onFill',
      } as const)
    : ({
        label: 'tender.change',
        value: change,
        className: 'bg-raised',
        tone: 'muted',
      } as const);
}

/** The tendered amount over its change or shortfall. Its height is fixed, so the keypad never moves. */
export function TenderDisplay({state}: {state: TenderState}) {
  const {t} = useTranslation('till');
  const balance = getBalance(state);
  return (
    <View className="overflow-hidden rounded-card border border-outline bg-surface">
      <View
        accessible
        className="min-h-[52px] flex-row items-center justify-between gap-3 px-4">
        <AppText variant="label" tone="muted">
          {t('tender.received')}
        </AppText>
        <Amount
          testID="tendered-amount"
          value={state.amount}
          variant={state.amount < LONG_AMOUNT ? 'headline' : 'heading'}
          className="shrink"
        />
      </View>
      <View
        accessible
        aria-live="polite"
        testID="tender-balance"
        className={joinClassNames(
          'min-h-10 flex-row items-center justify-between gap-3 px-4',
          balance.className,
        )}>
        <AppText variant="label" tone={balance.tone} className="shrink">
          {t(balance.label)}
        </AppText>
        <Amount
          value={balance.value}
          variant="stat"
          tone={balance.tone}
          className="max-w-[70%]"
        />
      </View>
    </View>
  );
}
