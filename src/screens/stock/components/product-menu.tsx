import {useTranslation} from 'react-i18next';
import {ActionSheet, IconButton, type IconAction} from '../../../components';
import {useConfirm, useNotice} from '../../../context/notice.context';
import {useStoreContext} from '../../../context/store.context';
import {ONE_UNIT} from '../../../domain/arithmetic';
import {hasOwnStock} from '../../../domain/product';
import {useAppNavigation} from '../../../hooks/use-app-navigation';
import {useDisclosure} from '../../../hooks/use-disclosure';
import type {Product} from '../../../models/product.model';
import {
  archiveProduct,
  listParentBundles,
} from '../../../services/product.service';
import {readExpectedUnitCost} from '../../../services/purchase-list.service';
import {useOtherStores} from '../../products/use-other-stores';

/** An owner's further actions on an active product. */
export function ProductMenu({product}: {product: Product}) {
  const {t} = useTranslation(['products', 'stock', 'common']);
  const navigation = useAppNavigation();
  const context = useStoreContext();
  const confirm = useConfirm();
  const {showSuccess} = useNotice();
  const menu = useDisclosure();
  const hasOtherStores = useOtherStores().storeOptions.length > 0;
  const {id: productId, name} = product;

  async function confirmArchive() {
    const [bundle] = listParentBundles(context, productId);
    const isConfirmed = await confirm({
      title: t('archive.title', {name}),
      message: bundle
        ? t('archive.componentMessage', {bundle: bundle.name})
        : t('archive.message'),
      confirmLabel: t('common:actions.archive'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await archiveProduct(context, productId);
      showSuccess(t('archive.done', {name}));
      navigation.goBack();
    }
  }

  async function startPurchase() {
    const unitCost = await readExpectedUnitCost(context, productId);
    navigation.navigate('PurchaseForm', {
      lines: [{productId, qty: ONE_UNIT, unitCost, extraUnit: null}],
    });
  }

  const actions: (IconAction | false)[] = [
    hasOwnStock(product) && {
      label: t('stock:card.purchase'),
      icon: 'bag-add-outline',
      onPress: startPurchase,
    },
    hasOtherStores &&
      hasOwnStock(product) && {
        label: t('stock:transfer.title'),
        icon: 'swap-horizontal-outline',
        onPress: () => navigation.navigate('StockTransfer', {productId}),
      },
    hasOtherStores && {
      label: t('copy.action'),
      icon: 'copy-outline',
      onPress: () => navigation.navigate('CopyProducts', {productId}),
    },
    {
      label: t('common:actions.archive'),
      icon: 'archive-outline',
      tone: 'negative',
      onPress: confirmArchive,
    },
  ];
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant="tinted"
        tone="brand"
        label={t('common:actions.more')}
        onPress={menu.open}
      />
      {menu.isOpen && (
        <ActionSheet
          title={name}
          actions={actions.filter(action => action !== false)}
          onClose={menu.close}
        />
      )}
    </>
  );
}
