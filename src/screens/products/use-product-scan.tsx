import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {OptionSheet} from '../../components';
import {useNotice} from '../../context/notice.context';
import {useStoreContext} from '../../context/store.context';
import {findByCode, type BarcodeMatch} from '../../services/catalogue.service';
import type {ProductPredicate} from './use-product-list';

/**
 * Resolves scanned codes to eligible products. Render `choiceSheet` inside the
 * topmost overlay: it asks which product is meant when several share a code.
 */
export function useProductScan(
  isEligible: ProductPredicate,
  onMatch: (match: BarcodeMatch) => void,
) {
  const {t} = useTranslation('products');
  const context = useStoreContext();
  const {showWarning} = useNotice();
  const [choices, setChoices] = useState<readonly BarcodeMatch[]>([]);

  /** Returns whether `code` belongs to an eligible product. */
  function scanCode(code: string): boolean {
    const allMatches = findByCode(context, code);
    const matches = allMatches.filter(({product}) => isEligible(product));
    if (matches.length > 1) {
      setChoices(matches);
    } else if (matches[0]) {
      onMatch(matches[0]);
    } else if (allMatches[0]) {
      showWarning(t('picker.notEligible', {name: allMatches[0].product.name}));
    } else {
      showWarning(t('picker.unknownCode', {code}));
    }
    return matches.length > 0;
  }

  /** For a search box that a hardware scanner types into: other text is no scan. */
  function scanIfKnown(text: string): boolean {
    return findByCode(context, text).length > 0 && scanCode(text);
  }

  const choiceSheet = choices.length > 0 && (
    <OptionSheet<number>
      title={t('picker.sharedCode')}
      options={choices.map(({product, extraUnit}, index) => ({
        value: index,
        label: product.name,
        description: extraUnit?.name ?? product.unit,
      }))}
      value={undefined}
      onChange={index => choices[index] && onMatch(choices[index])}
      onClose={() => setChoices([])}
    />
  );

  return {scanCode, scanIfKnown, choiceSheet};
}
