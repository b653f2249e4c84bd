import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChipScroller, DateRangePicker, FilterChip} from '../../../components';
import type {DateSelection} from '../../../domain/date-selection';
import {useStoreSelector} from '../../../hooks/use-store-selector';
import {listAllCashBooks} from '../../../services/cash-book.service';
import {listPaymentMethods} from '../../../services/payment-method.service';
import type {
  ReportDefinition,
  ReportQuery,
} from '../../../services/reports/report.types';
import {EmployeeFilter} from '../../sales/components/employee-filter';

export interface ReportSelection extends Omit<ReportQuery, 'range'> {
  dates: DateSelection | 'all';
}

interface ReportFiltersProps extends Pick<ReportDefinition, 'filters'> {
  value: ReportSelection;
  onChange(value: ReportSelection): void;
}

// Memoized, so that an export's progress does not render the chips again.
export const ReportFilters = memo(function ReportFilters({
  filters = [],
  value,
  onChange,
}: ReportFiltersProps) {
  const {t} = useTranslation('reports');
  const choices = {
    methodId: {
      label: t('fields.method'),
      entities: useStoreSelector(listPaymentMethods, ['paymentMethods']),
    },
    cashBookId: {
      label: t('fields.cashBook'),
      entities: useStoreSelector(listAllCashBooks, ['cashBooks']),
    },
  };
  return (
    <View className="-mt-1">
      <DateRangePicker
        value={value.dates === 'all' ? undefined : value.dates}
        onChange={dates => onChange({...value, dates})}
        onClear={() => onChange({...value, dates: 'all'})}
      />

      <ChipScroller>
        <EmployeeFilter
          value={value.employeeId}
          onChange={employeeId => onChange({...value, employeeId})}
        />
        {filters.map(filter => (
          <FilterChip
            key={filter}
            label={choices[filter].label}
            options={choices[filter].entities.map(({id, name}) => ({
              value: id,
              label: name,
            }))}
            value={value[filter]}
            onChange={id => onChange({...value, [filter]: id})}
          />
        ))}
      </ChipScroller>
    </View>
  );
});
