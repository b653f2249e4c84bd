import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useNotice} from '../../context/notice.context';
import {useStoreContext} from '../../context/store.context';
import {ONE_UNIT} from '../../domain/arithmetic';
import {isBundle} from '../../domain/product';
import {LIMITS} from '../../models/limits';
import type {Product} from '../../models/product.model';
import type {BarcodeMatch} from '../../services/catalogue.service';
import {readExpectedUnitCost} from '../../services/purchase-list.service';
import type {PurchaseForm} from './purchase-form';

export function isPurchasable(product: Product): boolean {
  return !isBundle(product);
}

export function usePurchaseLines({control, getValues, setValue}: PurchaseForm) {
  const {t} = useTranslation('products');
  const context = useStoreContext();
  const {showError, showWarning} = useNotice();
  const {fields, append, remove} = useFieldArray({control, name: 'lines'});

  /** Adds one of the unit, to its line if there is one. */
  async function addUnit({product, extraUnit}: BarcodeMatch) {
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
      showWarning(t('form.tooManyLines', {limit: LIMITS.lineCount}));
    }
  }

  return {
    fields,
    addProduct: (match: BarcodeMatch) => addUnit(match).catch(showError),
    removeLine: remove,
  };
}

export type PurchaseLinesState = ReturnType<typeof usePurchaseLines>;
