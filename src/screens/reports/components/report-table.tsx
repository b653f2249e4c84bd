import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {AppText, DataTable, Icon, type Column} from '../../../components';
import {
  ROW_PADDING,
  type DataTableProps,
} from '../../../components/lists/data-table';
import {useFormat} from '../../../context/format.context';
import type {
  ReportColumn,
  ReportRow,
} from '../../../services/reports/report.types';
import {fitTitleColumn, formatCell, measureColumn} from '../table-layout';
import {TitleCell, ValueCell} from './report-cells';

interface ReportTableProps extends Omit<
  DataTableProps<ReportRow>,
  'columns' | 'getKey'
> {
  columns: readonly ReportColumn[];
  /** Shown above the table. */
  caption: string;
}

export function ReportTable({
  columns,
  caption,
  ...tableProps
}: ReportTableProps) {
  const {t} = useTranslation('reports');
  const format = useFormat();
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width);

  const valueColumns = columns
    .filter(column => !column.placement)
    .map(column => ({
      title: column.label,
      width: measureColumn(format, column, tableProps.items),
      // Text is right-aligned too, so that a hidden column shows no stray letters at the edge.
      isNumeric: true,
      total:
        column.total === undefined
          ? undefined
          : formatCell(format, column.type, column.total),
      renderCell: (row: ReportRow) => <ValueCell row={row} column={column} />,
    }));
  const {titleWidth, hasHiddenColumns} = fitTitleColumn(
    (width - ROW_PADDING * 2) / window.fontScale,
    valueColumns.map(column => column.width),
  );
  const titleColumn: Column<ReportRow> = {
    title: columns.find(column => column.placement === 'title')?.label ?? '',
    width: titleWidth,
    total: valueColumns.some(column => column.total)
      ? t('fields.total')
      : undefined,
    renderCell: row => <TitleCell row={row} columns={columns} />,
  };
  return (
    <View
      className="flex-1"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <View className="flex-row items-center gap-1 px-4 py-2">
        <AppText variant="captionStrong" tone="muted" className="flex-1">
          {caption}
        </AppText>
        {hasHiddenColumns && tableProps.items.length > 0 && (
          <>
            <AppText variant="caption" tone="muted" className="max-w-[50%]">
              {t('moreColumns')}
            </AppText>
            <Icon name="arrow-forward" size={13} tone="muted" />
          </>
        )}
      </View>
      <DataTable
        testID="report-table"
        columns={[titleColumn, ...valueColumns]}
        getKey={row => row.id}
        {...tableProps}
      />
    </View>
  );
}
