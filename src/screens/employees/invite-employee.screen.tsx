import {useTranslation} from 'react-i18next';
import {TextField} from '../../components';
import {useStoreContext} from '../../context/store.context';
import {useZodForm} from '../../hooks/use-zod-form';
import {DEFAULT_CASHIER_GRANTS} from '../../models/access.model';
import {AccessFields} from './components/access-fields';
import {EmployeeFormScreen} from './components/employee-form-screen';
import {NameField} from './components/name-field';
import {employeeFormSchema} from './employee-form';
import {useEmployeeActions} from './use-employee-actions';

export function InviteEmployeeScreen() {
  const {t} = useTranslation(['employees', 'auth']);
  const {storeId} = useStoreContext();
  const {inviteEmployee} = useEmployeeActions();
  const form = useZodForm(employeeFormSchema, {
    email: '',
    displayName: '',
    role: 'cashier',
    grants: [...DEFAULT_CASHIER_GRANTS],
    storeIds: [storeId],
  });
  const {control} = form;
  return (
    <EmployeeFormScreen
      form={form}
      submitLabel={t('invite.submit')}
      onSubmit={inviteEmployee}>
      <NameField control={control} />
      <TextField
        control={control}
        name="email"
        label={t('auth:signIn.email')}
        hint={t('fields.emailHint')}
        placeholder={t('auth:signIn.emailPlaceholder')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <AccessFields control={control} />
    </EmployeeFormScreen>
  );
}
