import {useTranslation} from 'react-i18next';
import {FilterChip, type Option} from '../../../components';
import {useStoreSelector} from '../../../hooks/use-store-selector';
import {listEmployeeNames} from '../../../services/employee-names.service';
import type {StoreContext} from '../../../services/store-context';

function listEmployeeOptions(context: StoreContext): Option[] {
  return listEmployeeNames(context).map(({id, name}) => ({
    value: id,
    label: name,
  }));
}

interface EmployeeFilterProps {
  value: string | undefined;
  onChange(employeeId: string | undefined): void;
}

/** A chip that offers everyone with a record in the store, former employees included. */
export function EmployeeFilter(props: EmployeeFilterProps) {
  const {t} = useTranslation('sales');
  const options = useStoreSelector(listEmployeeOptions);
  return (
    <FilterChip label={t('filters.employee')} options={options} {...props} />
  );
}
