import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  Button,
  Card,
  Section,
  SelectInput,
  Sheet,
  type Option,
} from '../../../components';
import {
  canPriceByUnit,
  findCandidateColumns,
  isRequiredField,
  type ColumnChoice,
} from '../../../domain/import/column-mapping';
import {
  setColumn,
  type ImportDraft,
} from '../../../domain/import/import-preview';
import {getColumnLetter, isEmptyCell} from '../../../domain/import/sheet';
import type {Table} from '../../../domain/import/table';
import {IMPORT_FIELDS, type ImportField} from '../../../models/import.model';
import type {DraftProps} from './draft-props';

const SAMPLE = {rowCount: 100, valueCount: 3, valueLength: 24};

function getSampleText({rows}: Table, columnIndex: number): string {
  const values = rows
    .slice(0, SAMPLE.rowCount)
    .map(({cells}) => cells[columnIndex])
    .filter(cell => !isEmptyCell(cell))
    .map(cell => String(cell).slice(0, SAMPLE.valueLength));
  return [...new Set(values)].slice(0, SAMPLE.valueCount).join(' · ');
}

function useColumnLabel({headers}: Table) {
  const {t} = useTranslation('import');
  return (columnIndex: number) => {
    const header = headers[columnIndex];
    const letter = getColumnLetter(columnIndex);
    return header
      ? t('columns.named', {header, letter})
      : t('columns.unnamed', {letter});
  };
}

/** Offers the file's columns for `field`, the likeliest first, each with some of its values. */
export function ColumnSelect({
  field,
  draft,
  onChange,
}: DraftProps & {field: ImportField}) {
  const {t} = useTranslation('import');
  const {table} = draft;
  const getColumnLabel = useColumnLabel(table);
  const columnIndexes = new Set([
    ...findCandidateColumns(table, field),
    ...table.headers.keys(),
  ]);
  const options: Option<ColumnChoice>[] = Array.from(columnIndexes, index => ({
    value: index,
    label: getColumnLabel(index),
    description: getSampleText(table, index),
  }));
  if (field === 'sellPrice' && canPriceByUnit(table, draft.mapping)) {
    options.unshift({
      value: 'byUnit',
      label: t('columns.byUnit'),
      description: t('columns.byUnitHint'),
    });
  }
  if (!isRequiredField(field)) {
    options.unshift({value: 'none', label: t('columns.none')});
  }
  return (
    <SelectInput
      label={t(`fields.${field}`)}
      options={options}
      value={draft.mapping[field]}
      onChange={column => onChange(setColumn(draft, field, column))}
    />
  );
}

export function MappingSheet({
  onClose,
  ...draftProps
}: DraftProps & {onClose(): void}) {
  const {t} = useTranslation(['import', 'common']);
  return (
    <Sheet
      icon="swap-horizontal"
      title={t('columns.edit')}
      subtitle={t('columns.editHint')}
      footer={<Button label={t('common:actions.done')} onPress={onClose} />}
      onClose={onClose}>
      {IMPORT_FIELDS.map(field => (
        <ColumnSelect key={field} field={field} {...draftProps} />
      ))}
    </Sheet>
  );
}

export function MappingSummary({
  draft,
  onEdit,
}: {
  draft: ImportDraft;
  onEdit(): void;
}) {
  const {t} = useTranslation('import');
  const getColumnLabel = useColumnLabel(draft.table);
  const mappedFields = IMPORT_FIELDS.flatMap(field => {
    const column = draft.mapping[field];
    if (column === 'byUnit') {
      return [{field, label: t('columns.byUnit')}];
    }
    return typeof column === 'number'
      ? [{field, label: getColumnLabel(column)}]
      : [];
  });
  if (mappedFields.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('columns.title')}
      action={{label: t('columns.edit'), onPress: onEdit}}>
      <Card padding="small" className="flex-row flex-wrap gap-y-2">
        {mappedFields.map(({field, label}) => (
          <View key={field} accessible className="w-1/2 px-1">
            <AppText variant="caption" tone="muted">
              {t(`fields.${field}`)}
            </AppText>
            <AppText variant="control" numberOfLines={2}>
              {label}
            </AppText>
          </View>
        ))}
      </Card>
    </Section>
  );
}
