import {memo} from 'react';
import {View} from 'react-native';
import {AppText, type TextTone} from '../../../components';
import {useFormat} from '../../../context/format.context';
import type {
  ReportColumn,
  ReportRow,
} from '../../../services/reports/report.types';
import {formatCell, isNumericColumn} from '../table-layout';

const ROW_TONES = {
  plain: 'neutral',
  total: 'brand',
  detail: 'muted',
  excluded: 'muted',
} as const;

/** The row's `title` column, over its `subtitle` columns. */
export const TitleCell = memo(function TitleCell({
  row,
  columns,
}: {
  row: ReportRow;
  columns: readonly ReportColumn[];
}) {
  const format = useFormat();
  const joinCells = (placement: ReportColumn['placement']) =>
    columns
      .filter(column => column.placement === placement)
      .map(({id, type}) => formatCell(format, type, row.cells[id]))
      .filter(Boolean)
      .join(' · ');
  const subtitle = joinCells('subtitle');
  const isDetail = row.style === 'detail';
  return (
    <View className={isDetail ? 'pl-4' : undefined}>
      <AppText
        variant={isDetail ? 'body' : 'bodyStrong'}
        tone={ROW_TONES[row.style ?? 'plain']}
        numberOfLines={3}>
        {joinCells('title')}
      </AppText>
      {!!subtitle && (
        <AppText variant="caption" tone="muted" numberOfLines={3}>
          {subtitle}
        </AppText>
      )}
    </View>
  );
});

function getValueTone(row: ReportRow, value: unknown): TextTone {
  if (typeof value === 'number' && value < 0 && row.style !== 'detail') {
    return 'negative';
  }
  return value === 0 && !row.style ? 'muted' : ROW_TONES[row.style ?? 'plain'];
}

export const ValueCell = memo(function ValueCell({
  row,
  column,
}: {
  row: ReportRow;
  column: ReportColumn;
}) {
  const format = useFormat();
  const value = row.cells[column.id];
  const isNumeric = isNumericColumn(column);
  const text = formatCell(format, column.type, value);
  return (
    <AppText
      accessibilityLabel={text && `${column.label}: ${text}`}
      variant={row.style === 'total' ? 'bodyStrong' : 'body'}
      tone={getValueTone(row, value)}
      isTabular={isNumeric}
      adjustsFontSizeToFit={isNumeric}
      numberOfLines={isNumeric ? 1 : 2}
      className={isNumeric ? 'text-right' : 'pl-3 text-right'}>
      {text}
    </AppText>
  );
});
