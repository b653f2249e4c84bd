import {useTranslation} from 'react-i18next';
import {FilterChip} from '../../../components';
import {useStoreSelector} from '../../../hooks/use-store-selector';
import {listCategories} from '../../../services/catalogue.service';

interface CategoryChipProps {
  value: string | undefined;
  onChange(category: string | undefined): void;
}

/** Renders nothing in a store without categories. */
export function CategoryChip({value, onChange}: CategoryChipProps) {
  const {t} = useTranslation();
  const categories = useStoreSelector(listCategories, ['products']);
  // The chosen category stays visible after its last product has left it.
  const names =
    value === undefined || categories.includes(value)
      ? categories
      : [value, ...categories];
  return (
    names.length > 0 && (
      <FilterChip
        label={t('labels.category')}
        options={names.map(name => ({value: name, label: name}))}
        value={value}
        onChange={onChange}
      />
    )
  );
}
