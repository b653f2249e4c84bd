import {useTranslation} from 'react-i18next';
import {FilterChip, type Option} from '../../../components';
import {useStoreSelector} from '../../../hooks/use-store-selector';
import type {StoreContext} from '../../../services/store-context';
import {TABLES} from '../../../storage/tables';

function listEmployeeOptions({view}: StoreContext): Option[] {
  return Array.from(view.getTable(TABLES.employees), ([id, {name}]) => ({
    value: id,
    label: name,
  })).sort((a, b) => a.label.localeCompare(b.label));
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
