import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/format.context';
import {useNotice} from '../../context/notice.context';
import {useRuntime} from '../../context/runtime.context';
import {useStoreContext} from '../../context/store.context';
import {useAppNavigation} from '../../hooks/use-app-navigation';
import type {Employee} from '../../models/member.model';
import type {EmployeeFormValues} from './employee-form';

/** The commands of the employee forms. Each calls a Function and reports the outcome. */
export function useEmployeeActions() {
  const {t} = useTranslation('employees');
  const {language} = useFormat();
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const {storeId} = useStoreContext();
  const {confirm, showSuccess, showWarning} = useNotice();

  function returnToList() {
    // A form opened from a stale row would save the old access again.
    queryClient.resetQueries({queryKey: ['listEmployees']});
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function confirmPromotion(name: string) {
    return confirm({
      title: t('promotion.title', {name}),
      message: t('promotion.message'),
      confirmLabel: t('promotion.confirm'),
    });
  }

  async function sendInvitation({
    email,
    displayName,
    role,
    grants,
    storeIds,
  }: EmployeeFormValues) {
    const {mailSent} = await runtime.callFunction('inviteEmployee', {
      email,
      displayName,
      role,
      grants,
      storeIds,
      language,
    });
    if (mailSent) {
      showSuccess(t('invite.sent', {email}));
    } else {
      showWarning(t('invite.mailFailed', {email}));
    }
  }

  async function inviteEmployee(values: EmployeeFormValues) {
    if (
      values.role === 'owner' &&
      !(await confirmPromotion(values.displayName))
    ) {
      return;
    }
    await sendInvitation(values);
    returnToList();
  }

  async function updateEmployee(
    employee: Employee,
    {displayName, role, grants, storeIds}: EmployeeFormValues,
  ) {
    const isPromotion = role === 'owner' && employee.role !== 'owner';
    if (isPromotion && !(await confirmPromotion(displayName))) {
      return;
    }
    await runtime.callFunction('updateEmployee', {
      storeId,
      userId: employee.userId,
      displayName,
      role,
      grants,
      storeIds,
    });
    showSuccess(t('edit.saved'));
    returnToList();
  }

  async function setEmployeeActive(
    {userId, displayName: name}: Employee,
    active: boolean,
  ) {
    const isConfirmed =
      active ||
      (await confirm({
        title: t('deactivation.title', {name}),
        message: t('deactivation.message'),
        confirmLabel: t('deactivation.confirm'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await runtime.callFunction('setEmployeeActive', {
        storeId,
        userId,
        active,
      });
      showSuccess(
        active ? t('edit.reactivated', {name}) : t('edit.deactivated', {name}),
      );
      returnToList();
    }
  }

  return {sendInvitation, inviteEmployee, updateEmployee, setEmployeeActive};
}
