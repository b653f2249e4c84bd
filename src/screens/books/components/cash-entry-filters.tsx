import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChipScroller, DateRangePicker, FilterChip} from '../../../components';
import type {DateSelection} from '../../../domain/date-selection';
import {usePermission} from '../../../hooks/use-permission';
import {
  CASH_ENTRY_TYPES,
  ENTRY_TYPES,
  type CashEntryFilter,
} from '../../../services/cash-entry-list.service';
import {EmployeeFilter} from '../../sales/components/employee-filter';
import {useUsedCategories} from '../use-used-categories';

export interface EntrySelection extends Omit<CashEntryFilter, 'range'> {
  dates?: DateSelection;
}

interface CashEntryFiltersProps {
  value: EntrySelection;
  onChange(value: EntrySelection): void;
}

export function CashEntryFilters({value, onChange}: CashEntryFiltersProps) {
  const {t} = useTranslation(['books', 'common']);
  const isOwner = usePermission('owner');
  const {income, expense} = useUsedCategories();
  const types = isOwner ? CASH_ENTRY_TYPES : ENTRY_TYPES;
  return (
    <View className="-mt-1">
      <DateRangePicker
        value={value.dates}
        onChange={dates => onChange({...value, dates})}
        onClear={() => onChange({...value, dates: undefined})}
      />
      <ChipScroller>
        <FilterChip
          label={t('entries.type')}
          options={types.map(type => ({
            value: type,
            label: t(`types.${type}`),
          }))}
          value={value.type}
          onChange={type => onChange({...value, type})}
        />
        <FilterChip
          label={t('common:labels.category')}
          options={[...new Set([...expense, ...income])].map(category => ({
            value: category,
            label: category,
          }))}
          value={value.category}
          onChange={category => onChange({...value, category})}
        />
        {isOwner && (
          <EmployeeFilter
            value={value.employeeId}
            onChange={employeeId => onChange({...value, employeeId})}
          />
        )}
      </ChipScroller>
    </View>
  );
}
