import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Amount,
  HardwareScannerInput,
  ListRow,
  Sheet,
} from '../../../components';
import {createCartItem} from '../../../domain/cart';
import type {BarcodeMatch} from '../../../services/catalogue.service';
import {ProductAvatar} from '../../products/components/product-avatar';
import {StockBadge} from '../../products/components/stock-badge';
import {useAddToCart} from '../use-add-to-cart';

interface CodeMatchesSheetProps {
  code: string;
  matches: readonly BarcodeMatch[];
  onClose(): void;
}

/** Lets the cashier pick among the products that share a code. */
export function CodeMatchesSheet({
  code,
  matches,
  onClose,
}: CodeMatchesSheetProps) {
  const {t} = useTranslation('till');
  const addToCart = useAddToCart();
  return (
    <Sheet
      icon="barcode-outline"
      title={t('scan.pickTitle')}
      subtitle={t('scan.pickSubtitle', {code})}
      onClose={onClose}>
      <View className="gap-2">
        {matches.map(({product, extraUnit}, index) => {
          const item = createCartItem(product, extraUnit);
          return (
            <ListRow
              key={index}
              title={item.name}
              subtitle={item.unit}
              leading={<ProductAvatar product={product} />}
              trailing={<Amount value={item.initialPrice} />}
              onPress={() => {
                onClose();
                addToCart(item);
              }}>
              <StockBadge product={product} />
            </ListRow>
          );
        })}
      </View>
      <HardwareScannerInput isInModal />
    </Sheet>
  );
}
