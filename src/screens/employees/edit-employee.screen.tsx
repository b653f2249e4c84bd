import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner, Button} from '../../components';
import {useStoreContext} from '../../context/store.context';
import {useZodForm} from '../../hooks/use-zod-form';
import type {Employee} from '../../models/member.model';
import type {ScreenProps} from '../../navigation/types';
import {AccessFields} from './components/access-fields';
import {EmployeeFormScreen} from './components/employee-form-screen';
import {EmployeeRow} from './components/employee-row';
import {NameField} from './components/name-field';
import {employeeFormSchema} from './employee-form';
import {useEmployeeActions} from './use-employee-actions';

function StatusActions({employee}: {employee: Employee}) {
  const {t} = useTranslation('employees');
  const {sendInvitation, setEmployeeActive} = useEmployeeActions();
  const {active, hasJoined} = employee;
  return (
    <View className="flex-row flex-wrap gap-2">
      {active && !hasJoined && (
        <Button
          variant="tinted"
          size="small"
          icon="mail-outline"
          label={t('edit.resend')}
          className="grow"
          onPress={() => sendInvitation(employee)}
        />
      )}
      <Button
        variant="tinted"
        size="small"
        tone={active ? 'negative' : 'positive'}
        icon={active ? 'person-remove-outline' : 'person-add-outline'}
        label={active ? t('edit.deactivate') : t('edit.reactivate')}
        className="grow"
        onPress={() => setEmployeeActive(employee, !active)}
      />
    </View>
  );
}

export function EditEmployeeScreen({route}: ScreenProps<'EditEmployee'>) {
  const {t} = useTranslation('employees');
  const {employee} = route.params;
  const {userId} = useStoreContext();
  const {updateEmployee} = useEmployeeActions();
  const form = useZodForm(employeeFormSchema, employee);
  const isAccessFixed = employee.isCreator || employee.userId === userId;
  return (
    <EmployeeFormScreen
      form={form}
      onSubmit={values => updateEmployee(employee, values)}>
      <View className="gap-2">
        <EmployeeRow employee={employee} />
        {!isAccessFixed && <StatusActions employee={employee} />}
      </View>
      <NameField control={form.control} />
      {isAccessFixed ? (
        <Banner
          icon="lock-closed"
          message={
            employee.isCreator
              ? t('errors.creatorProtected')
              : t('errors.cannotChangeOwnAccess')
          }
        />
      ) : (
        <AccessFields control={form.control} />
      )}
    </EmployeeFormScreen>
  );
}
