import {useTranslation} from 'react-i18next';
import {AppText, PlainRow, Section, SettingsGroup} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {useRuntime} from '../../../context/runtime.context';
import {useSyncStatus} from '../../../hooks/use-sync-status';

const MAX_RECORD_COUNT = 20;

/** The newest records that are on the server but in none of this phone's figures. */
export function SetAsideSection() {
  const {t} = useTranslation('sync');
  const {formatDateTime} = useFormat();
  const {sync} = useRuntime();
  const {setAsideCount, isUpdateNeeded} = useSyncStatus();
  if (setAsideCount === 0 && !isUpdateNeeded) {
    return null;
  }
  const records = [...sync.listSetAsideRecords()].sort(
    (a, b) => b.receivedAt - a.receivedAt,
  );
  return (
    <Section title={t('setAside.title')}>
      <SettingsGroup>
        {records.slice(0, MAX_RECORD_COUNT).map(record => (
          <PlainRow
            key={`${record.collection}/${record.id}`}
            icon={
              record.status === 'invalid'
                ? 'alert-circle-outline'
                : 'arrow-up-circle-outline'
            }
            tone="caution"
            title={
              record.employeeName
                ? t('setAside.from', {name: record.employeeName})
                : t('setAside.unnamed')
            }
            subtitle={`${formatDateTime(record.receivedAt)}\n${t(`setAside.${record.status}`)}`}
          />
        ))}
      </SettingsGroup>
      {records.length > MAX_RECORD_COUNT && (
        <AppText tone="muted" className="text-center">
          {t('andMore', {moreCount: records.length - MAX_RECORD_COUNT})}
        </AppText>
      )}
    </Section>
  );
}
