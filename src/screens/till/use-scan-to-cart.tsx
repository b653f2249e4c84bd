import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useNotice} from '../../context/notice.context';
import {useStoreContext} from '../../context/store.context';
import {createCartItem} from '../../domain/cart';
import {usePermission} from '../../hooks/use-permission';
import {LIMITS} from '../../models/limits';
import {findByCode, type BarcodeMatch} from '../../services/catalogue.service';
import {CodeMatchesSheet} from './components/code-matches-sheet';
import {QuickAddSheet} from './components/quick-add-sheet';
import {useAddToCart} from './use-add-to-cart';

export interface CartScanner {
  /** Returns whether the code added an item. */
  scanCode(code: string): boolean;
  /** The sheet that a shared or unknown code opened. Render it in the top layer. */
  sheet: ReactNode;
}

export function useScanToCart(): CartScanner {
  const {t} = useTranslation('till');
  const context = useStoreContext();
  const addToCart = useAddToCart();
  const canQuickAdd = usePermission('quickAdd');
  const {showWarning} = useNotice();
  const [unresolved, setUnresolved] = useState<{
    code: string;
    matches: readonly BarcodeMatch[];
  }>();

  // A toast and not a sheet, so that the next scans still reach the cart.
  function reportUnknownCode(code: string) {
    const quickAddAction = {
      label: t('grid.addProduct'),
      onPress: () => setUnresolved({code, matches: []}),
    };
    showWarning(
      t('scan.unknown', {code: code.slice(0, LIMITS.codeLength)}),
      canQuickAdd && code.length <= LIMITS.codeLength
        ? quickAddAction
        : undefined,
    );
  }

  function scanCode(code: string): boolean {
    const matches = findByCode(context, code);
    const [match] = matches;
    if (!match) {
      reportUnknownCode(code);
      return false;
    }
    if (matches.length > 1) {
      setUnresolved({code, matches});
      return false;
    }
    return addToCart(createCartItem(match.product, match.extraUnit));
  }

  const closeSheet = () => setUnresolved(undefined);
  const sheet =
    unresolved &&
    (unresolved.matches.length > 0 ? (
      <CodeMatchesSheet {...unresolved} onClose={closeSheet} />
    ) : (
      <QuickAddSheet barcode={unresolved.code} onClose={closeSheet} />
    ));
  return {scanCode, sheet};
}
