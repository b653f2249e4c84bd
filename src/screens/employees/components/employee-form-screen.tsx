import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, FormScreen} from '../../../components';
import {useSyncStatus} from '../../../hooks/use-sync-status';
import type {EmployeeFormValues} from '../employee-form';

/** A FormScreen that warns, before anything is typed, that saving needs a connection. */
export function EmployeeFormScreen({
  children,
  ...formProps
}: ComponentProps<typeof FormScreen<EmployeeFormValues, EmployeeFormValues>>) {
  const {t} = useTranslation('employees');
  const {isOnline} = useSyncStatus();
  return (
    <FormScreen {...formProps}>
      {!isOnline && (
        <Banner tone="caution" icon="cloud-offline" message={t('offline')} />
      )}
      {children}
    </FormScreen>
  );
}
