import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, Dialog} from '../../components';
import {useFormat} from '../../context/format.context';
import {useStoreContext} from '../../context/store.context';
import type {Day} from '../../models/common.model';
import {getProduct} from '../../services/product.service';
import {
  findCountConflicts,
  type CountConflicts,
} from '../../services/purchase-effects.service';
import {resolveEffectiveAt} from '../../services/records';

const LISTED_NAME_COUNT = 3;

type Answer = 'beforeCount' | 'afterCount' | 'cancel';

interface CountQuestion {
  conflicts: CountConflicts;
  onAnswer(answer: Answer): void;
}

function CountDialog({conflicts, onAnswer}: CountQuestion) {
  const {t} = useTranslation(['purchases', 'common']);
  const {formatDateTime} = useFormat();
  const context = useStoreContext();
  const {sameDayProductIds, laterProductIds, afterCountsAt} = conflicts;

  function formatNames(productIds: readonly string[]): string {
    const names = productIds
      .slice(0, LISTED_NAME_COUNT)
      .map(id => getProduct(context, id).name)
      .join(', ');
    const otherCount = productIds.length - LISTED_NAME_COUNT;
    return otherCount > 0
      ? t('backDating.andMore', {names, otherCount})
      : names;
  }

  const cancel = () => onAnswer('cancel');
  const cancelButton = (
    <Button
      variant="plain"
      label={t('common:actions.cancel')}
      onPress={cancel}
    />
  );
  const laterMessage = t('backDating.laterMessage', {
    names: formatNames(laterProductIds),
  });

  if (afterCountsAt === undefined) {
    return (
      <Dialog
        icon="clipboard-outline"
        title={t('backDating.laterTitle')}
        message={laterMessage}
        onClose={cancel}
        footer={
          <>
            <Button
              label={t('backDating.saveAnyway')}
              onPress={() => onAnswer('beforeCount')}
            />
            {cancelButton}
          </>
        }
      />
    );
  }
  return (
    <Dialog
      icon="clipboard-outline"
      title={t('backDating.sameDayTitle')}
      message={t('backDating.sameDayMessage', {
        names: formatNames(sameDayProductIds),
        time: formatDateTime(afterCountsAt),
      })}
      onClose={cancel}
      footer={
        <>
          <Button
            variant="tinted"
            label={t('backDating.before')}
            onPress={() => onAnswer('beforeCount')}
          />
          <Button
            variant="tinted"
            label={t('backDating.after')}
            onPress={() => onAnswer('afterCount')}
          />
          {cancelButton}
        </>
      }>
      {laterProductIds.length > 0 && (
        <Banner tone="caution" message={laterMessage} />
      )}
    </Dialog>
  );
}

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
    const answer = await new Promise<Answer>(onAnswer =>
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
