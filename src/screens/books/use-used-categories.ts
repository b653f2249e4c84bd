import {useStoreQuery} from '../../hooks/use-store-query';
import {readUsedCategories} from '../../services/cash-entry-list.service';
import type {EntryType} from '../../storage/lists';
import type {Topic} from '../../storage/record-groups';

export const ENTRY_TOPICS: readonly Topic[] = ['cashEntries', 'shifts'];

export function useUsedCategories(): Record<EntryType, string[]> {
  const {data} = useStoreQuery({
    key: ['usedCategories'],
    topics: ENTRY_TOPICS,
    read: readUsedCategories,
  });
  return data ?? {income: [], expense: []};
}
