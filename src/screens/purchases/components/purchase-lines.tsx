import {useState} from 'react';
import {useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Amount,
  ChipRow,
  FieldError,
  Grid,
  Icon,
  ListRow,
  MoneyField,
  QuantityField,
  Section,
  SummaryRow,
} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {useNotice} from '../../../context/notice.context';
import {useStoreContext} from '../../../context/store.context';
import {hasOwnStock} from '../../../domain/product';
import {useAppNavigation} from '../../../hooks/use-app-navigation';
import {getProduct, getStockLevel} from '../../../services/product.service';
import {readExpectedUnitCost} from '../../../services/purchase-list.service';
import {AddProductButtons} from '../../products/components/add-product-buttons';
import {LineCard} from '../../products/components/line-card';
import {calculateLinesTotal, type PurchaseForm} from '../purchase-form';
import {isPurchasable, type PurchaseLinesState} from '../use-purchase-lines';

const BARCODE_PATTERN = /^\d{8,}$/;
/** A form that opens with more lines mounts a line's inputs only when it is tapped. */
const MAX_EXPANDED_LINE_COUNT = 3;

interface PurchaseLineProps {
  form: PurchaseForm;
  index: number;
  productId: string;
  startsCollapsed: boolean;
  onRemove(): void;
}

function PurchaseLine({
  form: {control, setValue},
  index,
  productId,
  startsCollapsed,
  onRemove,
}: PurchaseLineProps) {
  const {t} = useTranslation(['purchases', 'products', 'common']);
  const {formatMoney, formatQuantity} = useFormat();
  const {showError} = useNotice();
  const context = useStoreContext();
  const [isCollapsed, setIsCollapsed] = useState(startsCollapsed);
  const product = getProduct(context, productId);
  const path = `lines.${index}` as const;
  const [qty, unitCost, extraUnit] = useWatch({
    control,
    name: [`${path}.qty`, `${path}.unitCost`, `${path}.extraUnit`],
  });
  const unitName = extraUnit?.name ?? product.unit;
  const lineTotal = calculateLinesTotal([{qty, unitCost}]);
  const stockText = formatQuantity(
    getStockLevel(context, productId),
    product.unit,
  );

  async function changeUnit(extraUnitName: string | null) {
    const unit =
      product.extraUnits.find(({name}) => name === extraUnitName) ?? null;
    if (unit?.name !== extraUnit?.name) {
      const expectedCost = await readExpectedUnitCost(
        context,
        productId,
        unit?.factor,
      );
      setValue(`${path}.extraUnit`, unit, {shouldDirty: true});
      setValue(`${path}.unitCost`, expectedCost, {shouldDirty: true});
    }
  }

  if (isCollapsed) {
    return (
      <ListRow
        title={product.name}
        subtitle={`${formatQuantity(qty || 0, unitName)} × ${formatMoney(unitCost || 0)}`}
        trailing={
          <>
            <Amount value={lineTotal} />
            <Icon name="chevron-down" size={18} tone="muted" />
          </>
        }
        onPress={() => setIsCollapsed(false)}
      />
    );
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
          onChange={name => changeUnit(name).catch(showError)}
        />
      )}
      <Grid>
        <QuantityField
          control={control}
          name={`${path}.qty`}
          label={t('common:labels.quantity')}
          unit={unitName}
        />
        <MoneyField
          control={control}
          name={`${path}.unitCost`}
          label={t('form.unitCost')}
        />
      </Grid>
      <SummaryRow label={t('form.lineTotal')} amount={lineTotal} />
    </LineCard>
  );
}

export function PurchaseLines({
  form,
  fields,
  addProduct,
  removeLine,
}: PurchaseLinesState & {form: PurchaseForm}) {
  const {t} = useTranslation(['purchases', 'products']);
  const navigation = useAppNavigation();
  const {isSubmitted} = useFormState({control: form.control});
  const [collapsedIds] = useState(() => {
    const costedFields = fields.filter(field => field.unitCost !== null);
    return new Set(
      fields.length > MAX_EXPANDED_LINE_COUNT
        ? costedFields.map(field => field.id)
        : [],
    );
  });

  return (
    <Section title={t('form.lines')}>
      {fields.map((field, index) => (
        <PurchaseLine
          key={field.id}
          form={form}
          index={index}
          productId={field.productId}
          startsCollapsed={collapsedIds.has(field.id)}
          onRemove={() => removeLine(index)}
        />
      ))}
      <AddProductButtons
        label={t('products:list.add')}
        isEligible={isPurchasable}
        onSelect={addProduct}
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
