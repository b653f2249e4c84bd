import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import {Amount, AppText, Avatar, Card, IconButton} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {usePhotoUri} from '../../../hooks/use-photo-uri';
import type {Product} from '../../../models/product.model';
import {StockBadge} from '../../products/components/stock-badge';
import {useCartQuantity} from '../use-cart';

/** Goods in these units are usually sold in fractions or by money. */
const MEASURED_UNIT_PATTERN =
  /^(kg|kilo|kilogram|g|gr|gram|ons|l|lt|ltr|liter|litre|ml|m|meter|metre|cm)$/i;

interface ProductTileProps {
  product: Product;
  /** Shows the photo across the tile instead of as a thumbnail. */
  hasCover: boolean;
  onAdd(product: Product): void;
  onOpenOptions(product: Product): void;
}

function ProductPicture({
  product,
  hasCover,
}: Pick<ProductTileProps, 'product' | 'hasCover'>) {
  const uri = usePhotoUri(product.photoId);
  if (!hasCover) {
    return <Avatar name={product.name} imageUri={uri} />;
  }
  return (
    <View
      aria-hidden
      className="-mx-1.5 -mt-1.5 h-24 items-center justify-center overflow-hidden rounded-field bg-brand-wash">
      {uri ? (
        <Image source={{uri}} resizeMethod="resize" className="h-full w-full" />
      ) : (
        <Avatar name={product.name} size="large" />
      )}
    </View>
  );
}

/** A tap adds one base unit. The options button, or a long press, offers other units and amounts. */
export const ProductTile = memo(function ProductTile({
  product,
  hasCover,
  onAdd,
  onOpenOptions,
}: ProductTileProps) {
  const {t} = useTranslation('till');
  const {formatQuantity} = useFormat();
  const cartQty = useCartQuantity(product.id);
  const hasOptions =
    product.extraUnits.length > 0 || MEASURED_UNIT_PATTERN.test(product.unit);
  return (
    <View className="grow">
      <Card
        padding="small"
        testID="product-tile"
        isSelected={cartQty > 0}
        onPress={() => onAdd(product)}
        onLongPress={() => onOpenOptions(product)}
        className="grow gap-1">
        <ProductPicture product={product} hasCover={hasCover} />
        <AppText variant="bodyStrong" numberOfLines={3} className="mt-1 grow">
          {product.name}
        </AppText>
        <StockBadge product={product} />
        <View className="flex-row flex-wrap items-baseline">
          <Amount value={product.sellPrice} tone="brand" />
          {hasOptions && (
            <AppText variant="caption" tone="muted" numberOfLines={1}>
              {`/${product.unit}`}
            </AppText>
          )}
        </View>
        {cartQty > 0 && (
          <View className="absolute left-3 top-3 min-h-10 min-w-10 items-center justify-center rounded-field bg-brand-fill px-2">
            <AppText
              isTabular
              variant="heading"
              tone="onFill"
              aria-label={t('grid.inCart', {
                quantity: formatQuantity(cartQty, product.unit),
              })}>
              {formatQuantity(cartQty)}
            </AppText>
          </View>
        )}
      </Card>
      {hasOptions && (
        <IconButton
          icon={
            product.extraUnits.length > 0
              ? 'layers-outline'
              : 'calculator-outline'
          }
          variant="tinted"
          tone="neutral"
          label={t('grid.options', {name: product.name})}
          className="absolute right-2.5 top-2.5"
          onPress={() => onOpenOptions(product)}
        />
      )}
    </View>
  );
});
