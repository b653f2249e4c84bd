import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Amount,
  Button,
  HardwareScannerInput,
  IconButton,
  ListRow,
  Sheet,
} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {useConfirm} from '../../../context/notice.context';
import type {HeldCart} from '../../../domain/held-carts';
import {useAsyncAction} from '../../../hooks/use-async-action';
import {useDisclosure} from '../../../hooks/use-disclosure';
import {useCarts, usePricedCart} from '../use-cart';
import {useCartActions} from '../use-cart-actions';
import {useDefaultCartName} from '../use-default-cart-name';

function HeldCartRow({
  heldCart: {name, heldAt, cart},
  onResume,
}: {
  heldCart: HeldCart;
  onResume(): void;
}) {
  const {t} = useTranslation(['till', 'common']);
  const {formatDateTime} = useFormat();
  const confirm = useConfirm();
  const {removeCart} = useCartActions();
  const pricedCart = usePricedCart(cart);

  async function deleteCart() {
    const isConfirmed = await confirm({
      title: t('held.removeTitle', {name}),
      message: t('cart.clearMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removeCart(cart.saleId);
    }
  }

  return (
    <ListRow
      title={name}
      subtitle={`${t('cart.lineCount', {count: cart.lines.length})} · ${formatDateTime(heldAt)}`}
      trailing={pricedCart && <Amount value={pricedCart.total} />}
      accessory={
        <IconButton
          icon="trash-outline"
          tone="negative"
          label={t('held.remove', {name})}
          onPress={deleteCart}
        />
      }
      onPress={onResume}
    />
  );
}

function HeldCartsSheet({
  heldCarts,
  onClose,
}: {
  heldCarts: readonly HeldCart[];
  onClose(): void;
}) {
  const {t} = useTranslation('till');
  const {resumeCart} = useCartActions();
  const hasActiveCart = useCarts(carts => carts.active !== undefined);
  const defaultName = useDefaultCartName();
  const resumeAction = useAsyncAction((saleId: string) => {
    resumeCart(saleId, defaultName);
    onClose();
  });
  return (
    <Sheet
      icon="bookmark-outline"
      title={t('held.title')}
      subtitle={hasActiveCart ? t('held.swapSubtitle') : t('held.subtitle')}
      onClose={onClose}>
      <View className="gap-2">
        {heldCarts.map(heldCart => (
          <HeldCartRow
            key={heldCart.cart.saleId}
            heldCart={heldCart}
            onResume={() => resumeAction.run(heldCart.cart.saleId)}
          />
        ))}
      </View>
      <HardwareScannerInput isInModal />
    </Sheet>
  );
}

function HeldCartsMenu({heldCarts}: {heldCarts: readonly HeldCart[]}) {
  const {t} = useTranslation('till');
  const sheet = useDisclosure();
  return (
    <>
      <Button
        icon="bookmark"
        variant="tinted"
        tone="caution"
        size="small"
        label={String(heldCarts.length)}
        accessibilityLabel={t('held.open', {number: heldCarts.length})}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <HeldCartsSheet heldCarts={heldCarts} onClose={sheet.close} />
      )}
    </>
  );
}

/** Counts and opens the held carts. Renders nothing while there are none. */
export function HeldCartsButton() {
  const heldCarts = useCarts(carts => carts.held);
  return heldCarts.length > 0 && <HeldCartsMenu heldCarts={heldCarts} />;
}
