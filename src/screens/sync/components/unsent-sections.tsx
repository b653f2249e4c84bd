import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {
  Amount,
  AppText,
  PlainRow,
  QueryView,
  SettingsGroup,
} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {useRuntime} from '../../../context/runtime.context';
import {useStoreContext} from '../../../context/store.context';
import {useSession} from '../../../hooks/use-session';
import {useSyncStatus} from '../../../hooks/use-sync-status';
import {summarizeRecord} from '../../../services/record-summary.service';
import type {UnsentUnit} from '../../../services/sync-status.types';

const MAX_UNIT_COUNT = 30;

function UnsentRow({unit}: {unit: UnsentUnit}) {
  const {t} = useTranslation('sync');
  const {language, formatDateTime} = useFormat();
  const context = useStoreContext();
  const memberships = useSession(session => session.memberships);
  const entry =
    unit.entries.find(({storeId}) => storeId === context.storeId) ??
    unit.entries[0];
  if (!entry) {
    return null;
  }

  const {title, subject, amount} = summarizeRecord(
    context,
    entry.record,
    language,
  );
  // Another store has its own names and may have another currency.
  const isActiveStore = entry.storeId === context.storeId;
  const storeName =
    memberships.find(({storeId}) => storeId === entry.storeId)?.storeName ??
    t('unsent.formerStore');
  const subtitleLines = [
    isActiveStore ? subject : storeName,
    formatDateTime(entry.record.at),
  ];
  return (
    <PlainRow
      icon={unit.refusal ? 'warning-outline' : 'time-outline'}
      tone={unit.refusal ? 'caution' : 'brand'}
      title={title}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      trailing={
        isActiveStore &&
        amount !== null && <Amount value={amount} variant="bodyStrong" />
      }>
      {unit.refusal && (
        <AppText variant="captionStrong" tone="caution" className="shrink">
          {t(`refusals.${unit.refusal}`)}
        </AppText>
      )}
    </PlainRow>
  );
}

function UnitGroup({title, units}: {title: string; units: UnsentUnit[]}) {
  return (
    units.length > 0 && (
      <SettingsGroup title={title}>
        {units.map(unit => (
          <UnsentRow key={unit.id} unit={unit} />
        ))}
      </SettingsGroup>
    )
  );
}

/** The oldest of the person's unsent records: the refused, then the waiting. */
export function UnsentSections() {
  const {t} = useTranslation('sync');
  const {sync} = useRuntime();
  const {pendingCount, refusedCount, isSyncing} = useSyncStatus();
  const query = useQuery({
    // A sync can change a refusal's reason without changing either count.
    queryKey: ['unsentUnits', pendingCount, refusedCount, isSyncing],
    queryFn: () => sync.listUnsentUnits(MAX_UNIT_COUNT),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  if (pendingCount === 0) {
    return null;
  }
  return (
    <QueryView query={query}>
      {units => (
        <>
          <UnitGroup
            title={t('unsent.refused')}
            units={units.filter(unit => unit.refusal)}
          />
          <UnitGroup
            title={t('unsent.waiting')}
            units={units.filter(unit => !unit.refusal)}
          />
          {pendingCount > MAX_UNIT_COUNT && (
            <AppText tone="muted" className="text-center">
              {t('andMore', {moreCount: pendingCount - MAX_UNIT_COUNT})}
            </AppText>
          )}
        </>
      )}
    </QueryView>
  );
}
