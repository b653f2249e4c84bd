import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  Card,
  Checkbox,
  Section,
  SegmentedControl,
} from '../../../components';
import {useFormat} from '../../../context/format.context';
import type {PlannedRow} from '../../../domain/import/import-plan';
import {setDecimalMark} from '../../../domain/import/import-preview';
import type {AmbiguousColumn} from '../../../domain/import/number-columns';
import type {DraftProps} from './draft-props';

const EXISTING_PRODUCT_OPTIONS = [
  {option: 'updateStock', field: 'stockQty'},
  {option: 'updateCost', field: 'costPrice'},
] as const;

function NumberReading({
  column: {field, example, mark},
  draft,
  onChange,
}: DraftProps & {column: AmbiguousColumn}) {
  const {t} = useTranslation('import');
  const {formatQuantity} = useFormat();
  const question = t('numbers.question', {
    field: t(`fields.${field}`),
    example,
  });
  const digits = example.replace(mark, '');
  const options = [
    {value: 'thousands', label: digits},
    {value: 'decimal', label: formatQuantity(Number(digits))},
  ];
  const reading = draft.decimalMarks[field] === mark ? 'decimal' : 'thousands';

  function setReading(nextReading: string) {
    onChange(
      setDecimalMark(
        draft,
        field,
        nextReading === 'decimal' ? mark : undefined,
      ),
    );
  }

  return (
    <View className="flex-row items-center gap-3">
      <AppText variant="control" className="flex-1">
        {question}
      </AppText>
      <SegmentedControl
        accessibilityLabel={question}
        options={options}
        value={reading}
        onChange={setReading}
        className="w-[55%]"
      />
    </View>
  );
}

export function NumberReadings({
  columns,
  ...draftProps
}: DraftProps & {columns: readonly AmbiguousColumn[]}) {
  const {t} = useTranslation('import');
  if (columns.length === 0) {
    return null;
  }
  return (
    <Section title={t('numbers.title')}>
      {columns.map(column => (
        <NumberReading key={column.field} column={column} {...draftProps} />
      ))}
    </Section>
  );
}

/** Offers an option only when the file has a value that it would apply. */
export function ExistingProductOptions({
  plan,
  draft,
  onChange,
}: DraftProps & {plan: readonly PlannedRow[]}) {
  const {t} = useTranslation('import');
  const offeredOptions = EXISTING_PRODUCT_OPTIONS.filter(({field}) =>
    plan.some(({product, values}) => product && values[field] !== undefined),
  );
  if (offeredOptions.length === 0) {
    return null;
  }
  return (
    <Section title={t('existing.title')}>
      <Card padding="small">
        {offeredOptions.map(({option}) => (
          <Checkbox
            key={option}
            label={t(`existing.${option}`)}
            hint={t(`existing.${option}Hint`)}
            value={draft.options[option]}
            onChange={value =>
              onChange({...draft, options: {...draft.options, [option]: value}})
            }
          />
        ))}
      </Card>
    </Section>
  );
}
