import {useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Banner,
  Button,
  ChipRow,
  EmptyState,
  ErrorBanner,
  List,
  Screen,
  SectionLabel,
} from '../../../components';
import {
  summarizePlan,
  type PlannedRow,
} from '../../../domain/import/import-plan';
import type {ReadyPreview} from '../../../domain/import/import-preview';
import {useSyncStatus} from '../../../hooks/use-sync-status';
import {hasErrorCode} from '../../../sync/backend-error';
import type {ImportFlow} from '../use-import-flow';
import {PlannedRowCard} from './planned-row-card';

const FILTERS = [
  'all',
  'invalid',
  'warning',
  'new',
  'update',
  'unchanged',
] as const;
type Filter = (typeof FILTERS)[number];

interface PlanProps {
  flow: ImportFlow;
  preview: ReadyPreview;
}

function filterRows(plan: PlannedRow[], filter: Filter): PlannedRow[] {
  if (filter === 'warning') {
    return plan.filter(
      row => row.status !== 'invalid' && row.warnings.length > 0,
    );
  }
  return filter === 'all' ? plan : plan.filter(row => row.status === filter);
}

function SubmitBar({flow: {submitAction, submitError}, preview}: PlanProps) {
  const {t} = useTranslation('import');
  const {isOnline} = useSyncStatus();
  const {createdCount, updatedCount, invalidRows} = summarizePlan(preview.plan);
  const count = createdCount + updatedCount;
  const isConnectionError = hasErrorCode(submitError, 'noConnection');
  return (
    <>
      {(!isOnline || isConnectionError) && (
        <Banner
          tone={isConnectionError ? 'negative' : 'caution'}
          icon="cloud-offline"
          message={t('submit.offline')}
        />
      )}
      {!isConnectionError && <ErrorBanner error={submitError} />}
      {invalidRows.length > 0 && (
        <AppText variant="control" tone="negative" className="text-center">
          {t('submit.skipped', {count: invalidRows.length})}
        </AppText>
      )}
      <Button
        label={count > 0 ? t('submit.label', {count}) : t('submit.nothing')}
        isDisabled={count === 0}
        onPress={() => submitAction.run(preview)}
      />
    </>
  );
}

/** Lists what each row will do, under `children`, with the button that imports. */
export function PlanScreen({
  flow,
  preview,
  totalRowNumbers,
  children,
}: PropsWithChildren<PlanProps & {totalRowNumbers: number[]}>) {
  const {t} = useTranslation('import');
  const [chosenFilter, setChosenFilter] = useState<Filter>('all');
  const filterOptions = FILTERS.flatMap(value => {
    const rowCount = filterRows(preview.plan, value).length;
    const label = t('rows.filter', {label: t(`status.${value}`), rowCount});
    return rowCount > 0 ? [{value, label}] : [];
  });
  const filter = filterOptions.some(({value}) => value === chosenFilter)
    ? chosenFilter
    : 'all';
  const lowPriceCount = filterRows(preview.plan, 'warning').filter(row =>
    row.warnings.some(({code}) => code === 'priceVeryLow'),
  ).length;

  return (
    <Screen footer={<SubmitBar flow={flow} preview={preview} />}>
      <List
        header={
          <>
            {children}
            <SectionLabel title={t('rows.title')} className="pt-2" />
            {lowPriceCount > 0 && (
              <Banner
                tone="caution"
                message={t('rows.lowPrices', {count: lowPriceCount})}
              />
            )}
            {totalRowNumbers.length > 0 && (
              <Banner
                message={t('rows.totalsSkipped', {
                  rowNumbers: totalRowNumbers.join(', '),
                })}
              />
            )}
            <ChipRow
              options={filterOptions}
              value={filter}
              onChange={setChosenFilter}
            />
          </>
        }
        items={filterRows(preview.plan, filter)}
        getKey={row => String(row.rowNumber)}
        renderItem={row => <PlannedRowCard row={row} />}
        empty={
          <EmptyState
            icon="file-tray-outline"
            title={t('rows.empty')}
            message={t('rows.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
