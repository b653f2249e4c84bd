import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Amount,
  AppText,
  Card,
  ProgressBar,
  Section,
  Touchable,
} from '../../../components';
import {useFormat} from '../../../context/format.context';
import type {DashboardPeriod} from '../../../domain/period-comparison';
import {useAppNavigation} from '../../../hooks/use-app-navigation';
import type {TopProduct} from '../../../services/dashboard.service';
import {useReportLink} from '../use-report-link';

function ProductBar({
  product,
  qty,
  revenue,
  rank,
  share,
}: TopProduct & {rank: number; share: number}) {
  const {t} = useTranslation('dashboard');
  const {formatQuantity} = useFormat();
  const navigation = useAppNavigation();
  return (
    <Touchable
      testID="top-product"
      className="flex-row items-center gap-3 py-2.5"
      onPress={() => navigation.navigate('StockCard', {productId: product.id})}>
      <View className="min-h-8 min-w-8 items-center justify-center rounded-full bg-brand-wash">
        <AppText variant="bodyStrong" tone="brand">
          {rank}
        </AppText>
      </View>
      <View className="flex-1 gap-1.5">
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <AppText variant="bodyStrong" numberOfLines={2}>
              {product.name}
            </AppText>
            <AppText variant="caption" tone="muted">
              {t('topProducts.sold', {
                quantity: formatQuantity(qty, product.unit),
              })}
            </AppText>
          </View>
          <Amount
            value={revenue}
            variant="bodyStrong"
            className="max-w-[55%]"
          />
        </View>
        <View aria-hidden>
          <ProgressBar progress={share} label={product.name} />
        </View>
      </View>
    </Touchable>
  );
}

export function TopProducts({
  products,
  period,
}: {
  products: readonly TopProduct[];
  period: DashboardPeriod;
}) {
  const {t} = useTranslation(['dashboard', 'common']);
  const openReport = useReportLink()('productSales', period);
  const maxRevenue = products[0]?.revenue ?? 0;
  return (
    <Section
      title={t('topProducts.title')}
      action={
        openReport && {label: t('common:actions.seeAll'), onPress: openReport}
      }>
      <Card radius="large" padding="none" className="px-4 py-2">
        {products.map((row, index) => (
          <ProductBar
            key={row.product.id}
            rank={index + 1}
            share={row.revenue / maxRevenue}
            {...row}
          />
        ))}
        {products.length === 0 && (
          <AppText tone="muted" className="py-6 text-center">
            {t('topProducts.empty')}
          </AppText>
        )}
      </Card>
    </Section>
  );
}
