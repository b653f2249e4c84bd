import {useTranslation} from 'react-i18next';
import {EmptyState, Fab, QueryList, Screen} from '../../components';
import {useStoreContext} from '../../context/store.context';
import {useServerQuery} from '../../hooks/use-server-query';
import {useSyncStatus} from '../../hooks/use-sync-status';
import type {Employee} from '../../models/member.model';
import type {ScreenProps} from '../../navigation/types';
import {OfflineScreen} from '../sync/components/offline-screen';
import {EmployeeRow} from './components/employee-row';

/** Owners, then cashiers, then the deactivated; each in the server's order by name. */
function sortEmployees(employees: readonly Employee[]): Employee[] {
  return [
    ...employees.filter(({active, role}) => active && role === 'owner'),
    ...employees.filter(({active, role}) => active && role === 'cashier'),
    ...employees.filter(({active}) => !active),
  ];
}

export function EmployeesScreen({navigation}: ScreenProps<'Employees'>) {
  const {t} = useTranslation('employees');
  const {storeId} = useStoreContext();
  const {isOnline} = useSyncStatus();
  const {data, error, refetch} = useServerQuery('listEmployees', {storeId});

  if (!isOnline) {
    return <OfflineScreen message={t('offline')} onRetry={refetch} />;
  }
  const inviteAction = {
    label: t('invite.title'),
    icon: 'person-add',
    onPress: () => navigation.navigate('InviteEmployee'),
  } as const;
  const emptyState = (
    <EmptyState
      icon="people-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      action={inviteAction}
    />
  );
  const isOnlyMember = !error && data?.employees.length === 1;
  return (
    <Screen floating={data && !isOnlyMember && <Fab {...inviteAction} />}>
      <QueryList
        query={{data: data && sortEmployees(data.employees), error, refetch}}
        getKey={employee => employee.userId}
        renderItem={employee => (
          <EmployeeRow
            employee={employee}
            onPress={() => navigation.navigate('EditEmployee', {employee})}
          />
        )}
        empty={emptyState}
        footer={isOnlyMember && emptyState}
        onRefresh={refetch}
      />
    </Screen>
  );
}
