import {useEffect, useEffectEvent, useState} from 'react';
import {View} from 'react-native';
import {HardwareScannerInput, Screen} from '../../components';
import {useIsWideLayout} from '../../hooks/use-layout';
import type {ScreenProps} from '../../navigation/types';
import {CameraScanSheet} from './components/camera-scan-sheet';
import {CartPane} from './components/cart-pane';
import {CartSheet} from './components/cart-sheet';
import {Catalogue} from './components/catalogue';
import {TotalBar} from './components/total-bar';
import {useRemoveSoldCarts} from './use-remove-sold-carts';
import {useScanToCart} from './use-scan-to-cart';

// Nothing here selects the cart: a change to it must not re-render the grid.
export function CashierScreen({route, navigation}: ScreenProps<'Cashier'>) {
  const isWideLayout = useIsWideLayout();
  const scanner = useScanToCart();
  const [openSheet, setOpenSheet] = useState<'cart' | 'camera'>();
  const closeSheet = () => setOpenSheet(undefined);
  const scannedCode = route.params?.scannedCode;
  useRemoveSoldCarts();

  const consumeScannedCode = useEffectEvent((code: string) => {
    navigation.replaceParams(undefined);
    scanner.scanCode(code);
  });

  useEffect(() => {
    if (scannedCode) {
      consumeScannedCode(scannedCode);
    }
  }, [scannedCode]);

  function openPayment() {
    closeSheet();
    navigation.navigate('Payment');
  }

  return (
    <Screen
      isFullWidth
      floating={
        !isWideLayout && (
          <TotalBar
            onOpenCart={() => setOpenSheet('cart')}
            onPay={openPayment}
          />
        )
      }>
      <View className="flex-1 flex-row">
        <Catalogue
          onSubmitCode={scanner.scanCode}
          onOpenCamera={() => setOpenSheet('camera')}
        />
        {isWideLayout && <CartPane onPay={openPayment} />}
      </View>
      <HardwareScannerInput onScan={scanner.scanCode} />
      {openSheet === 'cart' && (
        <CartSheet scanner={scanner} onPay={openPayment} onClose={closeSheet} />
      )}
      {openSheet === 'camera' && (
        <CameraScanSheet
          scanner={scanner}
          onPay={openPayment}
          onClose={closeSheet}
        />
      )}
      {openSheet === undefined && scanner.sheet}
    </Screen>
  );
}
