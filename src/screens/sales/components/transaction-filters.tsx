import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Chip,
  ChipScroller,
  DateRangePicker,
  FilterChip,
} from '../../../components';
import type {DateSelection} from '../../../domain/date-selection';
import type {SaleFilter, SaleStatusFilter} from '../../../domain/sale-filter';
import {useDisclosure} from '../../../hooks/use-disclosure';
import {usePermission} from '../../../hooks/use-permission';
import {CustomerPickerSheet} from '../../customers/components/customer-picker-sheet';
import {useCustomer} from '../../customers/use-customer';
import {EmployeeFilter} from './employee-filter';

export interface FilterSelection extends Pick<
  SaleFilter,
  'status' | 'employeeId' | 'customerId'
> {
  dates?: DateSelection;
}

const MEMBER_STATUSES: SaleStatusFilter[] = [
  'paid',
  'owing',
  'partial',
  'unpaid',
  'void',
  'refundDue',
];
const OWNER_STATUSES: SaleStatusFilter[] = [...MEMBER_STATUSES, 'overRefunded'];

interface FilterProps<Value> {
  value: Value;
  onChange(value: Value): void;
}

function CustomerFilter({value, onChange}: FilterProps<string | undefined>) {
  const {t} = useTranslation(['sales', 'common']);
  const sheet = useDisclosure();
  const name = useCustomer(value)?.name;
  return (
    <>
      <Chip
        aria-label={`${t('filters.customer')}: ${name ?? t('common:labels.all')}`}
        label={name ?? t('filters.customer')}
        trailingIcon="chevron-down"
        isSelected={value !== undefined}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <CustomerPickerSheet
          isFilter
          selectedId={value}
          onSelect={onChange}
          onClear={() => onChange(undefined)}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

export function TransactionFilters({
  value,
  onChange,
}: FilterProps<FilterSelection>) {
  const {t} = useTranslation(['sales', 'common']);
  const statuses = usePermission('owner') ? OWNER_STATUSES : MEMBER_STATUSES;
  const updateSelection = (changes: FilterSelection) =>
    onChange({...value, ...changes});
  return (
    <View className="-mt-1">
      <DateRangePicker
        value={value.dates}
        onChange={dates => updateSelection({dates})}
        onClear={() => updateSelection({dates: undefined})}
      />
      <ChipScroller>
        <FilterChip
          label={t('common:labels.status')}
          options={statuses.map(status => ({
            value: status,
            label: t(`status.${status}`),
          }))}
          value={value.status}
          onChange={status => updateSelection({status})}
        />
        <EmployeeFilter
          value={value.employeeId}
          onChange={employeeId => updateSelection({employeeId})}
        />
        <CustomerFilter
          value={value.customerId}
          onChange={customerId => updateSelection({customerId})}
        />
      </ChipScroller>
    </View>
  );
}
