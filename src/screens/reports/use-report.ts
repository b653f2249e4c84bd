import {useInfiniteQuery, type InfiniteData} from '@tanstack/react-query';
import {useFormat} from '../../context/format.context';
import {useQuerySetup} from '../../hooks/use-store-query';
import {useToday} from '../../hooks/use-today';
import type {Position} from '../../models/common.model';
import {openReport} from '../../services/reports/report.service';
import type {
  Report,
  ReportDefinition,
  ReportQuery,
  ReportRow,
} from '../../services/reports/report.types';
import type {Page} from '../../storage/read-page';
import {TOPICS} from '../../storage/record-groups';

interface ReportPage extends Page<ReportRow> {
  report: Report;
}

/** Later pages reuse the report that the first one opened, so its totals are read once. */
type ReportCursor = {report: Report; position: Position} | null;

function joinPages({pages}: InfiniteData<ReportPage>) {
  return {
    report: (pages[0] as ReportPage).report,
    rows: pages.flatMap(page => page.rows),
  };
}

export function useReport(definition: ReportDefinition, query: ReportQuery) {
  const {language} = useFormat();
  // The age of a debt changes at midnight, whatever the range.
  const today = useToday();
  const {runRead, queryOptions} = useQuerySetup({
    key: ['report', definition.id, query, language, today],
    topics: TOPICS,
  });
  return useInfiniteQuery({
    ...queryOptions,
    // An open report can hold a row for every product.
    gcTime: 0,
    initialPageParam: null as ReportCursor,
    queryFn: ({pageParam}): Promise<ReportPage> =>
      runRead(async context => {
        const report =
          pageParam?.report ??
          (await openReport(context, definition, query, language));
        return {
          report,
          ...(await report.readRows({cursor: pageParam?.position})),
        };
      }),
    getNextPageParam: ({report, nextCursor}) =>
      nextCursor && {report, position: nextCursor},
    select: joinPages,
  });
}
