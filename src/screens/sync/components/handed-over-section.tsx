import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Badge,
  PlainRow,
  Section,
  SettingsGroup,
} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {useNotice} from '../../../context/notice.context';
import {useRuntime} from '../../../context/runtime.context';
import {useSyncStatus} from '../../../hooks/use-sync-status';
import type {HandoverOutcome} from '../../../services/sync-status.types';

const STATUS_TONES = {
  pending: 'caution',
  accepted: 'positive',
  rejected: 'negative',
} as const;

/**
 * The records that this phone gave to an owner for approval, read again when
 * `refreshCount` changes. It needs no open store, and so uses no query cache.
 */
export function HandedOverSection({refreshCount}: {refreshCount: number}) {
  const {t} = useTranslation('sync');
  const {formatDateTime} = useFormat();
  const {sync} = useRuntime();
  const {showError} = useNotice();
  const {pendingCount, isOnline} = useSyncStatus();
  const [outcomes, setOutcomes] = useState<HandoverOutcome[]>([]);

  useEffect(() => {
    let isCurrent = true;
    sync.listHandoverOutcomes().then(
      result => isCurrent && setOutcomes(result),
      error => isCurrent && showError(error),
    );
    return () => {
      isCurrent = false;
    };
  }, [sync, showError, pendingCount, isOnline, refreshCount]);

  if (outcomes.length === 0) {
    return null;
  }
  return (
    <Section title={t('handedOver.title')}>
      <AppText tone="muted">{t('handedOver.hint')}</AppText>
      <SettingsGroup>
        {outcomes.map(({kind, id, at, status}) => (
          <PlainRow
            key={`${kind}/${id}`}
            title={t(`kinds.${kind}`)}
            subtitle={formatDateTime(at)}
            trailing={
              status && (
                <Badge
                  tone={STATUS_TONES[status]}
                  label={t(`handedOver.statuses.${status}`)}
                />
              )
            }
          />
        ))}
      </SettingsGroup>
    </Section>
  );
}
