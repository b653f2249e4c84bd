import {useTranslation} from 'react-i18next';
import {AppText, Badge, ListRow} from '../../../components';
import {useFormat} from '../../../context/format.context';
import type {Product} from '../../../models/product.model';
import type {CountLine} from '../../../services/stock-count.service';
import {ProductAvatar} from '../../products/components/product-avatar';

export function CountRow({
  product,
  line,
  onPress,
}: {
  product: Product;
  line: CountLine | undefined;
  onPress(): void;
}) {
  const {t} = useTranslation('stock');
  const {formatDateTime, formatQuantity} = useFormat();
  return (
    <ListRow
      title={product.name}
      subtitle={
        line ? formatDateTime(line.countedAt) : (product.sku ?? undefined)
      }
      leading={<ProductAvatar product={product} />}
      isSelected={line !== undefined}
      trailing={
        line ? (
          <AppText variant="heading" tone="brand" isTabular>
            {formatQuantity(line.qty, product.unit)}
          </AppText>
        ) : (
          <Badge label={t('count.notCounted')} />
        )
      }
      onPress={onPress}
    />
  );
}
