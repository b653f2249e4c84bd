import {useFieldArray, useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  ChipRow,
  FieldError,
  Grid,
  MoneyField,
  QuantityField,
  Section,
  SummaryRow,
} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {useNotice} from '../../../context/notice.context';
import {useStoreContext} from '../../../context/store.context';
import {ONE_UNIT} from '../../../domain/arithmetic';
import {hasOwnStock, isBundle} from '../../../domain/product';
import {useAppNavigation} from '../../../hooks/use-app-navigation';
import {LIMITS} from '../../../models/limits';
import type {Product} from '../../../models/product.model';
import type {BarcodeMatch} from '../../../services/catalogue.service';
import {getProduct, getStockLevel} from '../../../services/product.service';
import {readExpectedUnitCost} from '../../../services/purchase-list.service';
import {AddProductButtons} from '../../products/components/add-product-buttons';
import {LineCard} from '../../products/components/line-card';
import {calculateLinesTotal, type PurchaseForm} from '../purchase-form';

const BARCODE_PATTERN = /^\d{8,}$/;

function isPurchasable(product: Product): boolean {
  return !isBundle(product);
}

interface PurchaseLineProps {
  form: PurchaseForm;
  index: number;
  productId: string;
  onRemove(): void;
}

function PurchaseLine({
  form: {control, setValue},
  index,
  productId,
  onRemove,
}: PurchaseLineProps) {
  const {t} = useTranslation(['purchases', 'products', 'common']);
  const {formatQuantity} = useFormat();
  const {showError} = useNotice();
  const context = useStoreContext();
  const product = getProduct(context, productId);
  const path = `lines.${index}` as const;
  const [qty, unitCost, extraUnit] = useWatch({
    control,
    name: [`${path}.qty`, `${path}.unitCost`, `${path}.extraUnit`],
  });
  const stockText = formatQuantity(
    getStockLevel(context, productId),
    product.unit,
  );

  async function changeUnit(unitName: string | null) {
    const unit = product.extraUnits.find(({name}) => name === unitName) ?? null;
    const expectedCost = await readExpectedUnitCost(
      context,
      productId,
      unit?.factor,
    );
    setValue(`${path}.extraUnit`, unit, {shouldDirty: true});
    setValue(`${path}.unitCost`, expectedCost, {shouldDirty: true});
  }

  return (
    <LineCard
      title={product.name}
      subtitle={
        hasOwnStock(product)
          ? t('products:badge.inStock', {qty: stockText})
          : undefined
      }
      onRemove={onRemove}>
      {product.extraUnits.length > 0 && (
        <ChipRow<string | null>
          options={[
            {value: null, label: product.unit || t('products:fields.unit')},
            ...product.extraUnits.map(({name, factor}) => ({
              value: name,
              label: `${name} (${formatQuantity(factor)})`,
            })),
          ]}
          value={extraUnit?.name ?? null}
          onChange={unitName => changeUnit(unitName).catch(showError)}
        />
      )}
      <Grid>
        <QuantityField
          control={control}
          name={`${path}.qty`}
          label={t('common:labels.quantity')}
          unit={extraUnit?.name ?? product.unit}
        />
        <MoneyField
          control={control}
          name={`${path}.unitCost`}
          label={t('form.unitCost')}
        />
      </Grid>
      <SummaryRow
        label={t('form.lineTotal')}
        amount={calculateLinesTotal([{qty, unitCost}])}
      />
    </LineCard>
  );
}

export function PurchaseLines({form}: {form: PurchaseForm}) {
  const {t} = useTranslation(['purchases', 'products']);
  const navigation = useAppNavigation();
  const context = useStoreContext();
  const {showError, showWarning} = useNotice();
  const {control, getValues, setValue} = form;
  const {fields, append, remove} = useFieldArray({control, name: 'lines'});
  const {isSubmitted} = useFormState({control});

  async function addLine({product, extraUnit}: BarcodeMatch) {
    const unitCost = await readExpectedUnitCost(
      context,
      product.id,
      extraUnit?.factor,
    );
    const lines = getValues('lines');
    const index = lines.findIndex(
      line =>
        line.productId === product.id &&
        line.extraUnit?.name === extraUnit?.name,
    );
    const qty = (lines[index]?.qty || 0) + ONE_UNIT;
    if (index >= 0) {
      setValue(`lines.${index}.qty`, qty, {shouldDirty: true});
    } else if (lines.length < LIMITS.lineCount) {
      append(
        {productId: product.id, qty, unitCost, extraUnit: extraUnit ?? null},
        {shouldFocus: false},
      );
    } else {
      showWarning(t('products:form.tooManyLines', {limit: LIMITS.lineCount}));
    }
  }

  return (
    <Section title={t('form.lines')}>
      {fields.map((field, index) => (
        <PurchaseLine
          key={field.id}
          form={form}
          index={index}
          productId={field.productId}
          onRemove={() => remove(index)}
        />
      ))}
      <AddProductButtons
        label={t('products:list.add')}
        isEligible={isPurchasable}
        onSelect={match => addLine(match).catch(showError)}
        onCreate={text =>
          navigation.push(
            'ProductForm',
            BARCODE_PATTERN.test(text) ? {barcode: text} : {name: text},
          )
        }
      />
      {isSubmitted && fields.length === 0 && (
        <FieldError message={t('products:form.noLines')} />
      )}
    </Section>
  );
}
