import {useCallback, useEffect, useRef, useState} from 'react';
import {useDevices} from '../../context/devices.context';
import {useFormat} from '../../context/format.context';
import {useStoreContext} from '../../context/store.context';
import {createReportCsv} from '../../services/reports/report-csv.service';
import type {
  ReportDefinition,
  ReportQuery,
} from '../../services/reports/report.types';

/** Shares a report as CSV. `percent` is null unless the file is being written. Unmounting cancels it. */
export function useReportExport(
  definition: ReportDefinition,
  query: ReportQuery,
) {
  const context = useStoreContext();
  const {share} = useDevices();
  const {language} = useFormat();
  const [percent, setPercent] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(undefined);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const shareCsv = useCallback(async () => {
    controllerRef.current = new AbortController();
    const file = await createReportCsv(context, share, {
      definition,
      query,
      language,
      signal: controllerRef.current.signal,
      onProgress: progress => setPercent(Math.floor(progress * 100)),
    }).finally(() => setPercent(null));
    await file?.openShareSheet();
  }, [context, definition, query, language, share]);

  return {
    percent,
    shareCsv,
    cancelExport: () => controllerRef.current?.abort(),
  };
}
