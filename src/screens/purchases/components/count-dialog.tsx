import {useTranslation} from 'react-i18next';
import {Banner, Button, Dialog} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {useStoreContext} from '../../../context/store.context';
import {getProduct} from '../../../services/product.service';
import type {CountConflicts} from '../../../services/purchase-effects.service';

const LISTED_NAME_COUNT = 3;

export type CountAnswer = 'beforeCount' | 'afterCount' | 'cancel';

export interface CountQuestion {
  conflicts: CountConflicts;
  onAnswer(answer: CountAnswer): void;
}

export function CountDialog({conflicts, onAnswer}: CountQuestion) {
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

  const cancelSave = () => onAnswer('cancel');
  const cancelButton = (
    <Button
      variant="plain"
      label={t('common:actions.cancel')}
      onPress={cancelSave}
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
        onClose={cancelSave}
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
      onClose={cancelSave}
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
