import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {Button, FormSheet, MoneyField} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {useStoreMutation} from '../../../hooks/use-store-mutation';
import {useStoreQuery} from '../../../hooks/use-store-query';
import {useZodForm} from '../../../hooks/use-zod-form';
import {moneySchema} from '../../../models/common.model';
import {
  findLastOpeningFloat,
  openShift,
} from '../../../services/shifts/shift.service';

const schema = z.object({openingFloat: moneySchema});

export function OpenShiftSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation('shifts');
  const {formatMoney} = useFormat();
  const form = useZodForm(schema, {});
  const opening = useStoreMutation(openShift, {onSuccess: onClose});
  const {data: lastFloat} = useStoreQuery({
    key: ['lastOpeningFloat'],
    topics: ['shifts'],
    read: findLastOpeningFloat,
  });
  return (
    <FormSheet
      icon="lock-open-outline"
      title={t('open.title')}
      subtitle={t('open.subtitle')}
      form={form}
      submitLabel={t('open.submit')}
      onSubmit={opening.mutateAsync}
      onClose={onClose}>
      <MoneyField
        autoFocus
        control={form.control}
        name="openingFloat"
        variant="large"
        label={t('fields.openingFloat')}
        hint={t('open.hint')}
      />
      {!!lastFloat && (
        <Button
          variant="tinted"
          size="small"
          label={t('open.lastFloat', {amount: formatMoney(lastFloat)})}
          className="self-start"
          onPress={() =>
            form.setValue('openingFloat', lastFloat, {shouldValidate: true})
          }
        />
      )}
    </FormSheet>
  );
}
