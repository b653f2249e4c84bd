import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {TextField} from '../../../components';
import type {EmployeeFormValues} from '../employee-form';

export function NameField({control}: {control: Control<EmployeeFormValues>}) {
  const {t} = useTranslation(['employees', 'common']);
  return (
    <TextField
      control={control}
      name="displayName"
      label={t('common:labels.name')}
      hint={t('fields.nameHint')}
      autoCapitalize="words"
    />
  );
}
