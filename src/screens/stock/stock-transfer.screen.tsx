import {
  useFieldArray,
  useFormState,
  useWatch,
  type Control,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {
  AppText,
  Banner,
  EmptyState,
  FieldError,
  FormScreen,
  QuantityField,
  Screen,
  Section,
  SelectField,
} from '../../components';
import {useFormat} from '../../context/format.context';
import {useConfirm, useNotice} from '../../context/notice.context';
import {useRuntime} from '../../context/runtime.context';
import {useStoreContext} from '../../context/store.context';
import {ONE_UNIT} from '../../domain/arithmetic';
import {hasOwnStock} from '../../domain/product';
import {
  useStoreSelector,
  useStoreSettings,
} from '../../hooks/use-store-selector';
import {useZodForm} from '../../hooks/use-zod-form';
import {idSchema, positiveQuantitySchema} from '../../models/common.model';
import type {ScreenProps} from '../../navigation/types';
import type {BarcodeMatch} from '../../services/catalogue.service';
import {getProduct, getStockLevel} from '../../services/product.service';
import {getSettings} from '../../services/settings.service';
import {
  MAX_TRANSFER_LINE_COUNT,
  transferStock,
} from '../../services/stock-transfer.service';
import {STOCK_TOPICS} from '../../storage/record-groups';
import {AddProductButtons} from '../products/components/add-product-buttons';
import {HardwareProductScanner} from '../products/components/hardware-product-scanner';
import {LineCard} from '../products/components/line-card';
import {useOtherStores} from '../products/use-other-stores';
import {HistoryGate} from '../startup/history-gate';

const transferSchema = z.object({
  targetStoreId: idSchema,
  lines: z
    .array(z.object({productId: idSchema, qty: positiveQuantitySchema}))
    .min(1),
});
type TransferValues = z.output<typeof transferSchema>;

interface TransferLineProps {
  control: Control<TransferValues, unknown, TransferValues>;
  index: number;
  productId: string;
  onRemove(): void;
}

function TransferLine({
  control,
  index,
  productId,
  onRemove,
}: TransferLineProps) {
  const {t} = useTranslation(['stock', 'common']);
  const {formatQuantity} = useFormat();
  const {product, stockLevel} = useStoreSelector(
    context => ({
      product: getProduct(context, productId),
      stockLevel: getStockLevel(context, productId),
    }),
    STOCK_TOPICS,
  );
  const qty = useWatch({control, name: `lines.${index}.qty`});
  return (
    <LineCard
      title={product.name}
      subtitle={t('transfer.available', {
        qty: formatQuantity(stockLevel, product.unit),
      })}
      onRemove={onRemove}>
      <QuantityField
        control={control}
        name={`lines.${index}.qty`}
        label={t('common:labels.quantity')}
        unit={product.unit}
      />
      {qty > Math.max(0, stockLevel) && (
        <Banner
          tone="caution"
          message={t('transfer.exceedsStock', {
            qty: formatQuantity(stockLevel - qty, product.unit),
          })}
        />
      )}
    </LineCard>
  );
}

function TransferForm({navigation, route}: ScreenProps<'StockTransfer'>) {
  const productId = route.params?.productId;
  const {t} = useTranslation(['stock', 'products']);
  const runtime = useRuntime();
  const context = useStoreContext();
  const confirm = useConfirm();
  const {showSuccess, showWarning} = useNotice();
  const sourceName = useStoreSettings().name;
  const {storeOptions, defaultStoreId} = useOtherStores();
  const form = useZodForm(transferSchema, {
    targetStoreId: defaultStoreId,
    lines: productId ? [{productId, qty: ONE_UNIT}] : [],
  });
  const {control} = form;
  const {fields, append, remove} = useFieldArray({control, name: 'lines'});
  const {isSubmitted} = useFormState({control});

  function addLine({product, extraUnit}: BarcodeMatch) {
    const lines = form.getValues('lines');
    const index = lines.findIndex(line => line.productId === product.id);
    const qty = (lines[index]?.qty || 0) + (extraUnit?.factor ?? ONE_UNIT);
    if (index >= 0) {
      form.setValue(`lines.${index}.qty`, qty, {shouldDirty: true});
    } else if (lines.length < MAX_TRANSFER_LINE_COUNT) {
      append({productId: product.id, qty}, {shouldFocus: false});
    } else {
      showWarning(
        t('products:form.tooManyLines', {limit: MAX_TRANSFER_LINE_COUNT}),
      );
    }
  }

  async function submitTransfer({targetStoreId, lines}: TransferValues) {
    const target = await runtime.openStore(targetStoreId);
    const store = getSettings(target).name;
    const isConfirmed = await confirm({
      title: t('transfer.confirmTitle', {count: lines.length, store}),
      message: t('transfer.confirmMessage'),
      confirmLabel: t('transfer.confirm'),
    });
    if (isConfirmed) {
      const movement = await transferStock(context, target, lines);
      showSuccess(t('transfer.done', {store}));
      navigation.replace('StockMovementDetail', {movement});
    }
  }

  return (
    <FormScreen
      form={form}
      submitLabel={t('transfer.submit')}
      footer={
        <HardwareProductScanner isEligible={hasOwnStock} onSelect={addLine} />
      }
      onSubmit={submitTransfer}>
      <SelectField
        control={control}
        name="targetStoreId"
        label={t('products:copy.targetStore')}
        hint={t('transfer.source', {store: sourceName})}
        options={storeOptions}
      />
      <Section title={t('transfer.products')}>
        {fields.map((field, index) => (
          <TransferLine
            key={field.id}
            control={control}
            index={index}
            productId={field.productId}
            onRemove={() => remove(index)}
          />
        ))}
        <AddProductButtons
          label={t('products:list.add')}
          isEligible={hasOwnStock}
          onSelect={addLine}
        />
        {isSubmitted && fields.length === 0 && (
          <FieldError message={t('products:form.noLines')} />
        )}
      </Section>
      <AppText variant="caption" tone="muted">
        {t('transfer.hint')}
      </AppText>
    </FormScreen>
  );
}

export function StockTransferScreen(props: ScreenProps<'StockTransfer'>) {
  const {t} = useTranslation('stock');
  if (useOtherStores().storeOptions.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="storefront-outline"
          title={t('transfer.noOtherStore')}
          message={t('transfer.noOtherStoreHint')}
          action={{
            label: t('transfer.addStore'),
            onPress: () => props.navigation.navigate('AddStore'),
          }}
        />
      </Screen>
    );
  }
  return (
    <HistoryGate isScreen>
      <TransferForm {...props} />
    </HistoryGate>
  );
}
