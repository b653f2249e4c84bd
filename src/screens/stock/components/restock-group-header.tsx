import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Button, Card} from '../../../components';
import {useDevices} from '../../../context/devices.context';
import {useFormat} from '../../../context/format.context';
import {useAppNavigation} from '../../../hooks/use-app-navigation';
import {useStoreSettings} from '../../../hooks/use-store-selector';
import type {RestockGroup} from '../../../services/restock.service';
import {openWhatsAppChat} from '../../../services/share.service';
import {calculateLinesTotal} from '../../purchases/purchase-form';
import {getOrderUnitName} from './restock-row';

/** A supplier's order: its estimate, and the two ways to place it. */
export function RestockGroupHeader({
  group: {supplier, items},
}: {
  group: RestockGroup;
}) {
  const {t} = useTranslation(['stock', 'products']);
  const {formatMoney, formatQuantity} = useFormat();
  const devices = useDevices();
  const navigation = useAppNavigation();
  const storeName = useStoreSettings().name;
  const orderedItems = items.filter(item => item.qty > 0);
  const estimate = calculateLinesTotal(orderedItems);
  const estimateKey = orderedItems.some(item => item.unitCost === null)
    ? 'restock.partialEstimate'
    : 'restock.estimate';
  const title = supplier?.name ?? t('restock.noSupplier');
  const details = [
    t('products:list.count', {count: orderedItems.length}),
    estimate > 0 && t(estimateKey, {amount: formatMoney(estimate)}),
  ];
  const buttonProps = {
    size: 'small',
    className: 'shrink grow',
    isDisabled: orderedItems.length === 0,
  } as const;

  function sendOrder() {
    const lines = orderedItems.map(
      (item, index) =>
        `${index + 1}. ${item.product.name}: ${formatQuantity(item.qty, getOrderUnitName(item))}`,
    );
    const text = [
      t('restock.greeting', {store: storeName}),
      lines.join('\n'),
      t('restock.thanks'),
    ].join('\n\n');
    return openWhatsAppChat(devices, {phone: supplier?.phone, text});
  }

  function startPurchase() {
    navigation.navigate('PurchaseForm', {
      supplierId: supplier?.id,
      lines: orderedItems.map(({product, qty, unitCost, extraUnit = null}) => ({
        productId: product.id,
        qty,
        unitCost,
        extraUnit,
      })),
    });
  }

  return (
    <Card
      role="group"
      aria-label={title}
      isSelected
      padding="small"
      className="mt-3 gap-3">
      <View>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText variant="control" tone="muted">
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <View className="flex-row gap-2">
        <Button
          tone="positive"
          icon="logo-whatsapp"
          label={t('restock.send')}
          onPress={sendOrder}
          {...buttonProps}
        />
        <Button
          label={t('restock.purchase')}
          onPress={startPurchase}
          {...buttonProps}
        />
      </View>
    </Card>
  );
}
