import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  Badge,
  Banner,
  Card,
  DateRangePicker,
  Divider,
  ErrorBanner,
  Grid,
  LabelledFigure,
  PlainRow,
  ProgressBar,
  ScrollScreen,
  Section,
} from '../../components';
import {useRuntime} from '../../context/runtime.context';
import {useStoreContext} from '../../context/store.context';
import type {DateSelection} from '../../domain/date-selection';
import {formatMoney} from '../../domain/format-number';
import {useAppNavigation} from '../../hooks/use-app-navigation';
import {useAsyncAction} from '../../hooks/use-async-action';
import {useIsWideLayout} from '../../hooks/use-layout';
import {useSyncStatus} from '../../hooks/use-sync-status';
import {
  sumOverviews,
  type StoreOverview,
} from '../../services/store-overview.service';
import {
  useStoreOverviews,
  type StoreOverviewQuery,
} from './use-store-overviews';

const FIGURE_NAMES = ['revenue', 'profit', 'receivables', 'cash'] as const;

function OverviewFigures({overview}: {overview: StoreOverview}) {
  const {t} = useTranslation('dashboard');
  return (
    <Grid columnCount={useIsWideLayout() ? 4 : 2}>
      {FIGURE_NAMES.map(name => (
        <LabelledFigure
          key={name}
          label={t(`allStores.${name}`)}
          value={formatMoney(overview[name], overview.currency)}
          tone={overview[name] < 0 ? 'negative' : 'neutral'}
        />
      ))}
    </Grid>
  );
}

function StoreFigures({query}: Pick<StoreOverviewQuery, 'query'>) {
  const {t} = useTranslation(['dashboard', 'common']);
  const {isOnline} = useSyncStatus();
  const {data, error, refetch} = query;
  const view = data?.view;

  useEffect(() => view?.subscribe(() => refetch()), [view, refetch]);

  if (error) {
    return (
      <ErrorBanner
        error={error}
        action={{label: t('common:actions.retry'), onPress: () => refetch()}}
      />
    );
  }
  if (data?.overview) {
    return <OverviewFigures overview={data.overview} />;
  }
  return (
    <View className="gap-2">
      <AppText tone="muted">
        {t(isOnline ? 'allStores.loading' : 'allStores.offline')}
      </AppText>
      <ProgressBar
        progress={data?.progress ?? 0}
        label={t('allStores.loading')}
      />
    </View>
  );
}

function StoreCard({
  membership: {storeId, storeName},
  query,
}: StoreOverviewQuery) {
  const {t} = useTranslation('dashboard');
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const isActive = useStoreContext().storeId === storeId;
  const {run: openStore} = useAsyncAction(() =>
    isActive
      ? navigation.popTo('Tabs', {screen: 'Dashboard'})
      : runtime.switchStore(storeId),
  );
  return (
    <Card testID="store-overview" padding="none" className="px-1">
      <PlainRow
        aria-label={t('allStores.open', {name: storeName})}
        icon="storefront-outline"
        title={storeName}
        trailing={
          isActive && <Badge tone="brand" label={t('allStores.current')} />
        }
        onPress={openStore}
      />
      <Divider className="mx-3" />
      <View className="p-3">
        <StoreFigures query={query} />
      </View>
    </Card>
  );
}

export function AllStoresScreen() {
  const {t} = useTranslation('dashboard');
  const {sync} = useRuntime();
  const [dates, setDates] = useState<DateSelection>('today');
  const stores = useStoreOverviews(dates);
  const overviews = stores.flatMap(({query}) =>
    query.error ? [] : (query.data?.overview ?? []),
  );
  const totals = sumOverviews(overviews);
  return (
    <ScrollScreen
      toolbar={<DateRangePicker value={dates} onChange={setDates} />}
      onRefresh={() => sync.sendNow()}>
      {totals.map(total => (
        <Card
          key={total.currency}
          testID={`total-${total.currency}`}
          isSelected
          radius="large"
          className="gap-3">
          <AppText role="heading" variant="heading" tone="brand">
            {totals.length > 1
              ? t('allStores.totalIn', {currency: total.currency})
              : t('allStores.total')}
          </AppText>
          <OverviewFigures overview={total} />
        </Card>
      ))}
      {overviews.length > 0 && overviews.length < stores.length && (
        <Banner
          tone="caution"
          message={t('allStores.partial', {
            loadedCount: overviews.length,
            storeCount: stores.length,
          })}
        />
      )}
      <Section title={t('allStores.stores')}>
        {stores.map(store => (
          <StoreCard key={store.membership.storeId} {...store} />
        ))}
      </Section>
    </ScrollScreen>
  );
}
