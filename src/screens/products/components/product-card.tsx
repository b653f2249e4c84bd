import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Amount, AppText, Badge, Card} from '../../../components';
import {isBundle} from '../../../domain/product';
import type {Product} from '../../../models/product.model';
import {ProductAvatar} from './product-avatar';
import {StockBadge} from './stock-badge';

/** Marks an archived product, a bundle or a service. */
export function ProductKindBadge({product}: {product: Product}) {
  const {t} = useTranslation('products');
  if (product.archived) {
    return <Badge label={t('badge.archived')} />;
  }
  if (isBundle(product)) {
    return <Badge label={t('badge.bundle')} tone="brand" />;
  }
  return product.trackStock ? null : <Badge label={t('badge.service')} />;
}

export function ProductCard({
  product,
  onPress,
}: {
  product: Product;
  onPress(): void;
}) {
  return (
    <Card padding="small" className="grow gap-2" onPress={onPress}>
      <View className="flex-row items-center gap-2">
        <ProductAvatar product={product} />
        <View className="flex-1">
          {!!product.category && (
            <AppText variant="label" tone="muted" numberOfLines={1}>
              {product.category}
            </AppText>
          )}
          {!!product.sku && (
            <AppText variant="caption" tone="muted" numberOfLines={1}>
              {product.sku}
            </AppText>
          )}
        </View>
      </View>
      <View className="grow justify-between gap-0.5">
        <AppText variant="bodyStrong" numberOfLines={3}>
          {product.name}
        </AppText>
        <Amount value={product.sellPrice} tone="brand" />
      </View>
      <View className="flex-row flex-wrap gap-1">
        <ProductKindBadge product={product} />
        <StockBadge product={product} />
      </View>
    </Card>
  );
}
