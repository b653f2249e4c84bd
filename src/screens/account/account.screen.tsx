import {useTranslation} from 'react-i18next';
import {
  AppText,
  Avatar,
  Badge,
  Card,
  ListRow,
  ScrollScreen,
  Section,
} from '../../components';
import {useStoreContext} from '../../context/store.context';
import {usePermission} from '../../hooks/use-permission';
import {useSession} from '../../hooks/use-session';
import {HistoryGate} from '../startup/history-gate';
import {DeleteAccountButton} from './components/delete-account-button';
import {ExportCard} from './components/export-card';

export function AccountScreen() {
  const {t} = useTranslation(['account', 'shell']);
  const {userName, access} = useStoreContext();
  const email = useSession(session => session.activeAccount?.email);
  const isOwner = usePermission('owner');
  return (
    <ScrollScreen>
      <ListRow
        leading={<Avatar name={userName} size="large" />}
        title={userName}
        subtitle={email}>
        <Badge tone="brand" label={t(`shell:roles.${access.role}`)} />
      </ListRow>
      {isOwner && (
        <Section title={t('export.title')}>
          <HistoryGate>
            <ExportCard />
          </HistoryGate>
        </Section>
      )}
      <Section title={t('deletion.title')}>
        <Card className="gap-3">
          <AppText tone="muted">
            {isOwner ? t('deletion.ownerHint') : t('deletion.cashierHint')}
          </AppText>
          <DeleteAccountButton variant="tinted" />
        </Card>
      </Section>
    </ScrollScreen>
  );
}
