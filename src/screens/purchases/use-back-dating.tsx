import {useState} from 'react';
import {useStoreContext} from '../../context/store.context';
import type {Day} from '../../models/common.model';
import {findCountConflicts} from '../../services/purchase-effects.service';
import {resolveEffectiveAt} from '../../services/records';
import {
  CountDialog,
  type CountAnswer,
  type CountQuestion,
} from './components/count-dialog';

/** Decides when a purchase takes effect, asking where a stock count bears on it. Render `countDialog`. */
export function useBackDating() {
  const context = useStoreContext();
  const [question, setQuestion] = useState<CountQuestion>();

  /** Resolves to null if the user cancels. */
  async function resolveTiming(
    day: Day,
    productIds: readonly string[],
  ): Promise<{effectiveAt: number | undefined} | null> {
    const effectiveAt = resolveEffectiveAt(context, day);
    const conflicts = await findCountConflicts(context, productIds, day);
    if (
      conflicts.sameDayProductIds.length + conflicts.laterProductIds.length ===
      0
    ) {
      return {effectiveAt};
    }
    const answer = await new Promise<CountAnswer>(onAnswer =>
      setQuestion({conflicts, onAnswer}),
    );
    setQuestion(undefined);
    if (answer === 'cancel') {
      return null;
    }
    return {
      effectiveAt:
        answer === 'afterCount' ? conflicts.afterCountsAt : effectiveAt,
    };
  }

  return {
    resolveTiming,
    countDialog: question && <CountDialog {...question} />,
  };
}
