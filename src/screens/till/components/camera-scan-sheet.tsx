import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Amount,
  AppText,
  Button,
  HardwareScannerInput,
  ScannerSheet,
} from '../../../components';
import {useActiveCart, usePricedCart} from '../use-cart';
import {useCartActions} from '../use-cart-actions';
import {CartLineRow} from './cart-line-row';
import type {CartSheetProps} from './cart-sheet';

/** Stays open between scans, and shows the last scanned line and the total. */
export function CameraScanSheet({scanner, onPay, onClose}: CartSheetProps) {
  const {t} = useTranslation('till');
  const {getActiveCart} = useCartActions();
  const pricedCart = usePricedCart(useActiveCart());
  const [scannedLineId, setScannedLineId] = useState<number>();
  const scannedLine = pricedCart?.lines.find(
    line => line.cartLine.id === scannedLineId,
  );

  function scanCode(code: string): boolean {
    const previousLines = getActiveCart()?.lines;
    // The camera keeps running under the sheet that an earlier code opened.
    const isAdded = !scanner.sheet && scanner.scanCode(code);
    setScannedLineId(
      getActiveCart()?.lines.find(
        (line, index) => line !== previousLines?.[index],
      )?.id,
    );
    return isAdded;
  }

  return (
    <ScannerSheet
      footer={
        pricedCart && (
          <View className="flex-row items-center gap-3">
            <View accessible aria-live="polite" className="flex-1">
              <AppText variant="label" tone="muted">
                {t('cart.summary', {count: pricedCart.lines.length})}
              </AppText>
              <Amount value={pricedCart.total} variant="stat" />
            </View>
            <Button
              label={t('cart.pay')}
              className="min-w-28"
              onPress={onPay}
            />
          </View>
        )
      }
      onScan={scanCode}
      onClose={onClose}>
      {scannedLine && <CartLineRow line={scannedLine} />}
      <HardwareScannerInput isInModal onScan={scanCode} />
      {scanner.sheet}
    </ScannerSheet>
  );
}
