import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {
  Banner,
  FormScreen,
  MoneyField,
  QueryScreen,
  SettingsGroup,
  SummaryRow,
} from '../../components';
import {useFormat} from '../../context/format.context';
import {useConfirm} from '../../context/notice.context';
import {useStoreContext} from '../../context/store.context';
import {CURRENCY_FORMATS} from '../../domain/currency';
import {getPosition} from '../../domain/position';
import {
  sumCashCount,
  type CashCount,
  type ShiftState,
} from '../../domain/shift-state';
import {useAppNavigation} from '../../hooks/use-app-navigation';
import {useZodForm} from '../../hooks/use-zod-form';
import {moneySchema, type Money} from '../../models/common.model';
import type {ShiftClose} from '../../models/shift.model';
import type {ScreenProps} from '../../navigation/types';
import {closeShift, recountShift} from '../../services/shifts/shift.service';
import {DenominationRow} from './components/denomination-row';
import {useShiftSummary} from './use-shift';

const schema = z.object({
  denominations: z.array(z.object({value: moneySchema, count: z.int().min(0)})),
  otherAmount: moneySchema.nullable(),
});
type CountForm = z.infer<typeof schema>;

/** A recount starts from the previous count. */
function createDefaults(
  values: readonly Money[],
  closing: ShiftClose | null,
): CountForm {
  const denominations = values.map(
    value =>
      closing?.denominations.find(other => other.value === value) ?? {
        value,
        count: 0,
      },
  );
  const otherAmount = (closing?.counted ?? 0) - sumCashCount({denominations});
  return {denominations, otherAmount: otherAmount || null};
}

function toCashCount({denominations, otherAmount}: CountForm): CashCount {
  return {denominations, otherAmount: otherAmount || 0};
}

function CashCountForm({state}: {state: ShiftState}) {
  const {t} = useTranslation('shifts');
  const {currency, formatMoney} = useFormat();
  const context = useStoreContext();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const {banknotes, coins} = CURRENCY_FORMATS[currency];
  // Fixed at mount: a close that arrives from another phone must not be overwritten as a recount.
  const [isRecount] = useState(state.closing !== null);
  const form = useZodForm(
    schema,
    createDefaults([...banknotes, ...coins], state.closing),
  );
  const {control, setValue} = form;
  const [denominations, otherAmount] = useWatch({
    control,
    name: ['denominations', 'otherAmount'],
  });

  async function saveCount(values: CountForm) {
    const shift = getPosition(state.opening);
    const cashCount = toCashCount(values);
    if (isRecount) {
      await recountShift(context, shift, cashCount);
      navigation.goBack();
      return;
    }
    const isConfirmed = await confirm({
      title: t('close.title', {amount: formatMoney(sumCashCount(cashCount))}),
      message: t('close.message'),
      confirmLabel: t('close.action'),
    });
    if (isConfirmed) {
      await closeShift(context, shift, cashCount);
      navigation.popTo('ShiftDetail', {shift, isJustClosed: true});
    }
  }

  const rows = denominations.map((denomination, index) => (
    <DenominationRow
      key={denomination.value}
      {...denomination}
      onChange={count =>
        setValue(`denominations.${index}.count`, count, {shouldDirty: true})
      }
    />
  ));
  return (
    <FormScreen
      form={form}
      submitLabel={t('count.submit')}
      footer={
        <SummaryRow
          isTotal
          testID="counted-total"
          label={t('fields.counted')}
          amount={sumCashCount(toCashCount({denominations, otherAmount}))}
        />
      }
      onSubmit={saveCount}>
      <Banner message={t(isRecount ? 'count.recountHint' : 'count.hint')} />
      <SettingsGroup title={t('count.banknotes')}>
        {rows.slice(0, banknotes.length)}
      </SettingsGroup>
      <SettingsGroup title={t('count.coins')}>
        {rows.slice(banknotes.length)}
      </SettingsGroup>
      <MoneyField
        isOptional
        control={control}
        name="otherAmount"
        label={t('count.otherAmount')}
        hint={t('count.otherAmountHint')}
      />
    </FormScreen>
  );
}

export function ShiftCountScreen({route}: ScreenProps<'ShiftCount'>) {
  const summary = useShiftSummary(route.params.shift);
  return (
    <QueryScreen query={summary}>
      {state => <CashCountForm state={state} />}
    </QueryScreen>
  );
}
