import {useQueryClient} from '@tanstack/react-query';
import {useStoreQuery} from '../../hooks/use-store-query';
import {
  readCountDraft,
  reviewCountDraft,
  type CountLine,
} from '../../services/stock-count.service';
import {COST_TOPICS} from '../../storage/record-groups';

const DRAFT_KEY = ['stockCountDraft'];
const REVIEW_KEY = ['stockCountReview'];

export function useCountDraft() {
  return useStoreQuery({key: DRAFT_KEY, topics: [], read: readCountDraft});
}

export function useCountReview() {
  return useStoreQuery({
    key: REVIEW_KEY,
    topics: COST_TOPICS,
    read: reviewCountDraft,
  });
}

/** The draft is not a record and has no topic, so its writer updates the query cache. */
export function useSetCachedDraft() {
  const queryClient = useQueryClient();
  return (lines: CountLine[]) => {
    queryClient.setQueryData(DRAFT_KEY, lines);
    queryClient.invalidateQueries({queryKey: REVIEW_KEY});
  };
}
