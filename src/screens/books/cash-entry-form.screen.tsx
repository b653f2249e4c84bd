import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type * as z from 'zod';
import {
  FormScreen,
  MoneyField,
  PhotoPicker,
  SegmentedField,
  TextField,
} from '../../components';
import {useNotice} from '../../context/notice.context';
import {useStoreContext} from '../../context/store.context';
import {matchCategory} from '../../domain/category';
import {useZodForm} from '../../hooks/use-zod-form';
import {LIMITS} from '../../models/limits';
import type {ScreenProps} from '../../navigation/types';
import {ENTRY_TYPES} from '../../services/cash-entry-list.service';
import {recordCashEntry} from '../../services/cash-entry.service';
import {CashBookField, DayAndNoteFields} from './components/entry-fields';
import {cashEntryFormSchema, useEntryDefaults} from './entry-forms';
import {MOVEMENT_STYLES} from './movement-styles';
import {useCategories} from './use-categories';

export function CashEntryFormScreen({
  route,
  navigation,
}: ScreenProps<'CashEntryForm'>) {
  const {t} = useTranslation(['books', 'common']);
  const context = useStoreContext();
  const {showSuccess} = useNotice();
  const form = useZodForm(cashEntryFormSchema, {
    ...useEntryDefaults(route.params.cashBookId),
    type: route.params.type,
    category: '',
    photos: [],
  });
  const {control, setValue} = form;
  const [type, photos] = useWatch({control, name: ['type', 'photos']});
  const categories = useCategories(type);
  const setPhotos = (nextPhotos: string[]) =>
    setValue('photos', nextPhotos, {shouldDirty: true});

  async function saveEntry(values: z.infer<typeof cashEntryFormSchema>) {
    await recordCashEntry(context, {
      ...values,
      category: matchCategory(values.category, categories),
    });
    showSuccess(t('saved', {type: t(`types.${values.type}`)}));
    navigation.goBack();
  }

  return (
    <FormScreen form={form} onSubmit={saveEntry}>
      <SegmentedField
        control={control}
        name="type"
        label={t('entries.type')}
        isLabelHidden
        options={ENTRY_TYPES.map(value => ({
          value,
          icon: MOVEMENT_STYLES[value].icon,
          label: t(`types.${value}`),
        }))}
      />
      <MoneyField
        control={control}
        name="amount"
        variant="large"
        label={t('common:labels.amount')}
      />
      <TextField
        control={control}
        name="category"
        label={t('common:labels.category')}
        suggestions={categories}
      />
      <CashBookField
        control={control}
        name="cashBookId"
        label={t('cashBook')}
      />
      <DayAndNoteFields control={control} dayName="day" noteName="note" />
      <PhotoPicker
        isOptional
        label={t('form.photos')}
        uris={photos.map(photo => `data:image/jpeg;base64,${photo}`)}
        maxCount={LIMITS.attachmentCount}
        onAdd={photo => setPhotos([...photos, photo])}
        onRemove={removedIndex =>
          setPhotos(photos.filter((_, index) => index !== removedIndex))
        }
      />
    </FormScreen>
  );
}
