import {memo, useLayoutEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  Button,
  EmptyState,
  ErrorState,
  IconButton,
  ProgressBar,
  Screen,
  Skeleton,
} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {useAppNavigation} from '../../../hooks/use-app-navigation';
import {useIsHistoryLoaded} from '../../../hooks/use-session';
import {useDayRange} from '../../../hooks/use-today';
import type {
  ReportDefinition,
  ReportLink,
  ReportQuery,
} from '../../../services/reports/report.types';
import {openSourceRecord} from '../../books/open-source-record';
import {HistoryGate} from '../../startup/history-gate';
import {useReport} from '../use-report';
import {useReportExport} from '../use-report-export';
import {ReportFilters, type ReportSelection} from './report-filters';
import {ReportSummary} from './report-summary';
import {ReportTable} from './report-table';

interface ReportBodyProps {
  definition: ReportDefinition;
  query: ReportQuery;
  selection: ReportSelection;
  onChange(selection: ReportSelection): void;
}

// Memoized, so that an export's progress does not render the table again.
const ReportBody = memo(function ReportBody({
  definition,
  query,
  selection,
  onChange,
}: ReportBodyProps) {
  const {t} = useTranslation(['reports', 'common']);
  const {formatDayRange} = useFormat();
  const navigation = useAppNavigation();
  const {data, error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage} =
    useReport(definition, query);

  function openLink(link: ReportLink) {
    switch (link.type) {
      case 'record':
        return openSourceRecord(navigation, link.source);
      case 'product':
        return navigation.navigate('StockCard', {productId: link.productId});
      case 'customer':
        return navigation.navigate('CustomerDetail', {
          customerId: link.customerId,
        });
      case 'report':
        return navigation.push('Report', {
          reportId: link.reportId,
          dates: link.range ?? selection.dates,
          employeeId: selection.employeeId,
        });
    }
  }

  if (error) {
    return <ErrorState error={error} onRetry={() => refetch()} />;
  }
  if (!data) {
    return (
      <View className="px-4 pt-1">
        <Skeleton count={4} />
      </View>
    );
  }
  const isFiltered = Object.values(query).some(Boolean);
  return (
    <>
      <ReportSummary report={data.report} />
      <ReportTable
        caption={
          query.range ? formatDayRange(query.range) : t('common:dateRange.all')
        }
        columns={data.report.columns}
        items={data.rows}
        getRowAction={({link}) => link && (() => openLink(link))}
        isLoadingMore={isFetchingNextPage}
        onEndReached={() =>
          hasNextPage && fetchNextPage({cancelRefetch: false})
        }
        empty={
          <EmptyState
            icon="document-text-outline"
            title={t('empty.title')}
            message={t(isFiltered ? 'empty.message' : 'empty.allTimeMessage')}
            action={
              isFiltered
                ? {
                    label: t('empty.action'),
                    onPress: () => onChange({dates: 'all'}),
                  }
                : undefined
            }
          />
        }
      />
    </>
  );
});

function ExportProgress({
  percent,
  onCancel,
}: {
  percent: number;
  onCancel(): void;
}) {
  const {t} = useTranslation(['reports', 'common']);
  return (
    <View className="flex-row items-center gap-4">
      <View className="flex-1 gap-2">
        <AppText
          isTabular
          variant="bodyStrong">{`${t('export.progress')} · ${percent}%`}</AppText>
        <ProgressBar progress={percent / 100} label={t('export.progress')} />
      </View>
      <Button
        variant="outlined"
        size="small"
        label={t('common:actions.cancel')}
        onPress={onCancel}
      />
    </View>
  );
}

interface ReportViewProps {
  definition: ReportDefinition;
  initialSelection?: Partial<ReportSelection>;
}

/** A whole screen for any report: its filters, figures, table and CSV. */
export function ReportView({definition, initialSelection}: ReportViewProps) {
  const {t} = useTranslation('reports');
  const navigation = useAppNavigation();
  const title = definition.getTitle(useFormat().language);
  const isHistoryLoaded = useIsHistoryLoaded();
  const [selection, setSelection] = useState<ReportSelection>({
    dates: definition.initialDates ?? 'thisMonth',
    ...initialSelection,
  });
  const {dates, employeeId, methodId, cashBookId} = selection;
  const range = useDayRange(dates === 'all' ? undefined : dates);
  const query = useMemo(
    () => ({range, employeeId, methodId, cashBookId}),
    [range, employeeId, methodId, cashBookId],
  );
  const {percent, shareCsv, cancelExport} = useReportExport(definition, query);

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerRight: () =>
        isHistoryLoaded && (
          <IconButton
            isOnFill
            icon="share-social-outline"
            label={t('export.label')}
            onPress={shareCsv}
          />
        ),
    });
  }, [navigation, title, isHistoryLoaded, shareCsv, t]);

  return (
    <HistoryGate isScreen>
      <Screen
        isFullWidth
        toolbar={
          <ReportFilters
            filters={definition.filters}
            value={selection}
            onChange={setSelection}
          />
        }
        footer={
          percent !== null && (
            <ExportProgress percent={percent} onCancel={cancelExport} />
          )
        }>
        <ReportBody
          definition={definition}
          query={query}
          selection={selection}
          onChange={setSelection}
        />
      </Screen>
    </HistoryGate>
  );
}
