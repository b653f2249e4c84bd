import {useTranslation} from 'react-i18next';
import type {EntryType} from '../../storage/lists';
import {useUsedCategories} from './use-used-categories';

/** The categories to suggest: those in use, then the common ones. */
export function useCategories(type: EntryType): string[] {
  const {t} = useTranslation('books');
  const commonCategories = Object.values(
    t(`categories.${type}`, {returnObjects: true}),
  );
  return [...new Set([...useUsedCategories()[type], ...commonCategories])];
}
