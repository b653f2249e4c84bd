import {useTranslation} from 'react-i18next';
import {Avatar, Badge, ListRow} from '../../../components';
import {useStoreContext} from '../../../context/store.context';
import type {Employee} from '../../../models/member.model';

export function EmployeeRow({
  employee,
  onPress,
}: {
  employee: Employee;
  onPress?(): void;
}) {
  const {t} = useTranslation(['employees', 'shell']);
  const {userId} = useStoreContext();
  const {displayName, email, role, active, hasJoined, storeIds} = employee;
  return (
    <ListRow
      leading={
        <Avatar name={displayName} tone={active ? 'brand' : 'neutral'} />
      }
      title={displayName}
      subtitle={email}
      onPress={onPress}>
      <Badge
        tone={role === 'owner' ? 'brand' : 'neutral'}
        label={t(`shell:roles.${role}`)}
      />
      {employee.userId === userId && (
        <Badge tone="positive" label={t('badges.you')} />
      )}
      {storeIds.length > 1 && (
        <Badge label={t('badges.stores', {storeCount: storeIds.length})} />
      )}
      {active && !hasJoined && (
        <Badge tone="caution" icon="mail-outline" label={t('badges.invited')} />
      )}
      {!active && <Badge tone="negative" label={t('badges.deactivated')} />}
    </ListRow>
  );
}
