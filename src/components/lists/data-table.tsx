import {FlashList} from '@shopify/flash-list';
import type {ReactNode} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {joinClassNames} from '../../utils/class-names';
import {sumBy} from '../../utils/collections';
import {AppText, type AppTextProps} from '../base/app-text';
import {Spinner} from '../base/spinner';
import {Touchable, type TouchableProps} from '../base/touchable';
import {SCROLL_ANCHORING, type ListProps} from './list';

const DEFAULT_COLUMN_WIDTH = 120;
export const ROW_PADDING = 10;

export interface Column<Row> {
  title: string;
  /** The minimum width. Columns share spare width in proportion. */
  width?: number;
  /** Right-aligns the column and keeps each figure on one line. */
  isNumeric?: boolean;
  /** Returns text, or an element such as a Badge or an Amount. */
  renderCell(row: Row): ReactNode;
  /** This column's cell in the pinned totals row. */
  total?: ReactNode;
}

function getColumnWidth({width}: {width?: number}): number {
  return width ?? DEFAULT_COLUMN_WIDTH;
}

interface TableRowProps<Row> extends TouchableProps {
  columns: readonly Column<Row>[];
  textProps?: AppTextProps;
  getContent(column: Column<Row>): ReactNode;
}

function TableRow<Row>({
  columns,
  textProps,
  getContent,
  className,
  ...touchableProps
}: TableRowProps<Row>) {
  const columnsWidth = sumBy(columns, getColumnWidth);
  return (
    <Touchable
      className={joinClassNames('min-h-11 flex-row items-center', className)}
      style={{paddingHorizontal: ROW_PADDING}}
      {...touchableProps}>
      {columns.map((column, index) => {
        const content = getContent(column);
        const isText =
          typeof content === 'string' || typeof content === 'number';
        return (
          <View
            key={index}
            style={{width: `${(getColumnWidth(column) / columnsWidth) * 100}%`}}
            className={joinClassNames(
              'px-1.5 py-3',
              column.isNumeric && 'items-end',
            )}>
            {isText ? (
              <AppText
                isTabular={column.isNumeric}
                adjustsFontSizeToFit={column.isNumeric}
                numberOfLines={column.isNumeric ? 1 : 3}
                className={column.isNumeric ? 'text-right' : undefined}
                {...textProps}>
                {content}
              </AppText>
            ) : (
              content
            )}
          </View>
        );
      })}
    </Touchable>
  );
}

const HEAD_TEXT_PROPS: AppTextProps = {
  variant: 'label',
  tone: 'muted',
  numberOfLines: 2,
};
const TOTAL_TEXT_PROPS: AppTextProps = {variant: 'bodyStrong'};

export interface DataTableProps<Row> extends Pick<
  ListProps<Row>,
  'items' | 'getKey' | 'empty' | 'isLoadingMore' | 'onEndReached' | 'testID'
> {
  columns: readonly Column<Row>[];
  /** Returns the row's press handler, or undefined if it opens nothing. */
  getRowAction?(row: Row): (() => void) | undefined;
}

/** A virtualised table that fills its parent, with pinned head and totals. */
export function DataTable<Row>({
  columns,
  items,
  getKey,
  getRowAction,
  empty,
  isLoadingMore,
  onEndReached,
  testID,
}: DataTableProps<Row>) {
  const {fontScale} = useWindowDimensions();

  if (items.length === 0) {
    return <ScrollView contentContainerClassName="p-4">{empty}</ScrollView>;
  }

  const columnsWidth = sumBy(columns, getColumnWidth);
  const minTableWidth = columnsWidth * fontScale + ROW_PADDING * 2;
  return (
    <View
      testID={testID}
      className="flex-1 border-t border-hairline bg-surface">
      <ScrollView
        horizontal
        bounces={false}
        persistentScrollbar
        contentContainerClassName="grow">
        <View className="grow" style={{width: minTableWidth}}>
          <TableRow
            columns={columns}
            textProps={HEAD_TEXT_PROPS}
            getContent={column => column.title}
            className="border-b-2 border-hairline"
          />
          <FlashList
            data={items}
            keyExtractor={getKey}
            renderItem={({item}) => (
              <TableRow
                columns={columns}
                getContent={column => column.renderCell(item)}
                onPress={getRowAction?.(item)}
                className="border-b border-track"
              />
            )}
            ListFooterComponent={
              isLoadingMore ? <Spinner className="self-start p-4" /> : null
            }
            maintainVisibleContentPosition={SCROLL_ANCHORING}
            onEndReached={onEndReached}
          />
          {columns.some(column => column.total !== undefined) && (
            <TableRow
              testID="table-totals"
              columns={columns}
              textProps={TOTAL_TEXT_PROPS}
              getContent={column => column.total}
              className="border-t-2 border-hairline bg-brand-wash"
            />
          )}
        </View>
      </ScrollView>
    </View>
  );
}
