import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Amount, AppText, Badge, Card, type Tone} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {
  PATCHED_FIELDS,
  type PlannedRow,
  type RowStatus,
} from '../../../domain/import/import-plan';
import {isMoneyField} from '../../../domain/import/number-columns';
import type {RowValues} from '../../../domain/import/parse-row';
import {describeProblems} from '../../../services/import/describe-problems';

const STATUS_TONES: Record<RowStatus, Tone> = {
  new: 'positive',
  update: 'brand',
  unchanged: 'neutral',
  invalid: 'negative',
};
const DETAIL_FIELDS = ['stockQty', 'costPrice', 'sku', 'barcode'] as const;

type Field = keyof RowValues;

/** Returns a new product's values, or what changes in an existing one. */
function useRowDetails({product, values, changes}: PlannedRow): string {
  const {t} = useTranslation('import');
  const {formatMoney, formatQuantity} = useFormat();

  function formatValue(
    field: Field,
    value: string | number | boolean | null | undefined,
  ): string {
    if (typeof value === 'number') {
      return isMoneyField(field)
        ? formatMoney(value)
        : formatQuantity(value, values.unit);
    }
    if (typeof value === 'boolean') {
      return value ? t('files.yes') : t('files.no');
    }
    return value || '–';
  }

  function describeValues(source: RowValues): string[] {
    return DETAIL_FIELDS.filter(field => source[field] !== undefined).map(
      field =>
        t('rows.value', {
          field: t(`fields.${field}`),
          value: formatValue(field, source[field]),
        }),
    );
  }

  if (!product) {
    return describeValues(values).join(' · ');
  }
  const fieldChanges = PATCHED_FIELDS.filter(
    field => field in changes.fields,
  ).map(field =>
    t('rows.change', {
      field: t(`fields.${field}`),
      before: formatValue(field, product[field]),
      after: formatValue(field, changes.fields[field]),
    }),
  );
  return [
    ...(changes.fields.archived === false ? [t('rows.restored')] : []),
    ...fieldChanges,
    ...describeValues(changes),
  ].join('\n');
}

export function PlannedRowCard({row}: {row: PlannedRow}) {
  const {t} = useTranslation('import');
  const details = useRowDetails(row);
  const {rowNumber, status, values, product, errors, warnings} = row;
  const name = values.name ?? product?.name;
  const sellPrice = values.sellPrice ?? product?.sellPrice;
  const isInvalid = status === 'invalid';
  const problems = isInvalid ? errors : warnings;
  return (
    <Card
      accessible
      padding="small"
      testID={`import-row-${rowNumber}`}
      className="gap-1">
      <View className="flex-row items-center justify-between gap-3">
        <AppText variant="captionStrong" tone="muted">
          {t('rows.number', {rowNumber})}
        </AppText>
        <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />
      </View>
      <View className="flex-row gap-3">
        <AppText
          variant="rowTitle"
          tone={name ? 'neutral' : 'muted'}
          numberOfLines={3}
          className="flex-1">
          {name ?? t('rows.unnamed')}
        </AppText>
        {sellPrice !== undefined && (
          <Amount value={sellPrice} className="max-w-[55%]" />
        )}
      </View>
      {!!details && (
        <AppText variant="caption" tone="muted">
          {details}
        </AppText>
      )}
      {problems.length > 0 && (
        <AppText variant="control" tone={isInvalid ? 'negative' : 'caution'}>
          {describeProblems(problems, t)}
        </AppText>
      )}
    </Card>
  );
}
