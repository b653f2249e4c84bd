import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Chip, IconButton} from '../../../components';
import {useConfirm} from '../../../context/notice.context';
import {useDisclosure} from '../../../hooks/use-disclosure';
import {usePermission} from '../../../hooks/use-permission';
import type {PricedCart} from '../../../services/cart.service';
import {useCartActions} from '../use-cart-actions';
import {CartSummary} from './cart-summary';
import {CustomerChip} from './customer-chip';
import {HoldCartSheet} from './hold-cart-sheet';
import {SaleDiscountSheet} from './sale-discount-sheet';

interface CartFooterProps {
  pricedCart: PricedCart;
  onPay(): void;
}

export function CartFooter({pricedCart, onPay}: CartFooterProps) {
  const {t} = useTranslation('till');
  const confirm = useConfirm();
  const {removeCart} = useCartActions();
  const canDiscount = usePermission('discounts');
  const discountSheet = useDisclosure();
  const holdSheet = useDisclosure();
  const {cart, customer} = pricedCart;

  async function clearCart() {
    const isConfirmed = await confirm({
      title: t('cart.clearTitle'),
      message: t('cart.clearMessage'),
      confirmLabel: t('cart.clearConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removeCart(cart.saleId);
    }
  }

  return (
    <View className="-mt-1 gap-1">
      <View className="flex-row flex-wrap justify-between">
        <CustomerChip customer={customer} />
        {/* A discount must stay removable after its permission is withdrawn. */}
        {(canDiscount || cart.discount) && (
          <Chip
            icon="pricetag-outline"
            label={t('discount.label')}
            isSelected={!!cart.discount}
            onPress={discountSheet.open}
          />
        )}
      </View>
      <CartSummary pricedCart={pricedCart} />
      <View className="flex-row items-center gap-2">
        <IconButton
          icon="trash-outline"
          tone="negative"
          label={t('cart.clear')}
          onPress={clearCart}
        />
        <Button
          variant="outlined"
          label={t('held.holdShort')}
          accessibilityLabel={t('held.hold')}
          onPress={holdSheet.open}
        />
        <Button label={t('cart.pay')} className="flex-1" onPress={onPay} />
      </View>
      {discountSheet.isOpen && (
        <SaleDiscountSheet
          pricedCart={pricedCart}
          onClose={discountSheet.close}
        />
      )}
      {holdSheet.isOpen && (
        <HoldCartSheet
          customerName={customer?.name}
          onClose={holdSheet.close}
        />
      )}
    </View>
  );
}
