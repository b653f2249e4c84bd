import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  Badge,
  Banner,
  Card,
  PlainRow,
  QueryView,
  Section,
  Skeleton,
  SummaryRow,
} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {useStoreContext} from '../../../context/store.context';
import {useServerQuery} from '../../../hooks/use-server-query';
import {useStoreQuery} from '../../../hooks/use-store-query';
import {useSyncStatus} from '../../../hooks/use-sync-status';
import {
  listDeviceStatuses,
  type DeviceStatus,
} from '../../../services/device-status.service';
import {TOPICS} from '../../../storage/record-groups';
import {sumBy} from '../../../utils/collections';
import type {IntegerRanges} from '../../../utils/integer-ranges';

const MAX_RANGE_COUNT = 12;

/** Returns `4, 7–9`. */
function formatRanges(ranges: IntegerRanges): string {
  const text = ranges
    .slice(0, MAX_RANGE_COUNT)
    .map(([first, last]) => (first === last ? first : `${first}–${last}`))
    .join(', ');
  return ranges.length > MAX_RANGE_COUNT ? `${text}, …` : text;
}

function ReceiptStatus({device}: {device: DeviceStatus}) {
  const {t} = useTranslation('sync');
  const {pendingCount} = useSyncStatus();
  const {highestSequence, missingSequences, isThisDevice} = device;
  if (missingSequences.length > 0) {
    return (
      <Banner
        tone="caution"
        title={t('devices.missing', {
          count: sumBy(missingSequences, ([first, last]) => last - first + 1),
          numbers: formatRanges(missingSequences),
        })}
        message={t('devices.missingHint')}
      />
    );
  }
  if (highestSequence === 0) {
    return <Badge label={t('devices.noReceipts')} />;
  }
  const range = {
    count: highestSequence,
    numbers:
      highestSequence === 1 ? '1' : t('devices.range', {last: highestSequence}),
  };
  // This phone holds its own receipts before the server does.
  if (isThisDevice && pendingCount > 0) {
    return <Badge tone="brand" label={t('devices.savedHere', range)} />;
  }
  return (
    <Badge
      tone="positive"
      icon="checkmark-circle"
      label={t('devices.received', range)}
    />
  );
}

function DeviceCard({device}: {device: DeviceStatus}) {
  const {t} = useTranslation('sync');
  const {formatDateTime} = useFormat();
  const {deviceCode, isThisDevice, report, newestRecordAt} = device;
  return (
    <Card padding="none" testID={`device-${deviceCode}`}>
      <PlainRow
        icon="phone-portrait-outline"
        title={t('devices.name', {deviceCode})}
        subtitle={[report?.displayName, report?.deviceName]
          .filter(Boolean)
          .join(' · ')}
        trailing={
          isThisDevice && <Badge tone="brand" label={t('devices.thisPhone')} />
        }
      />
      <View className="gap-1.5 px-3 pb-2">
        <ReceiptStatus device={device} />
        <View>
          <SummaryRow
            label={t('devices.newestRecord')}
            value={
              newestRecordAt === null
                ? t('never')
                : formatDateTime(newestRecordAt)
            }
          />
          {report && !isThisDevice && (
            <SummaryRow
              label={t('lastContact')}
              value={formatDateTime(report.lastContactAt)}
            />
          )}
        </View>
      </View>
    </Card>
  );
}

/** Each phone of the store, with the receipts that have arrived from it. */
export function DeviceSection() {
  const {t} = useTranslation('sync');
  const {storeId} = useStoreContext();
  const {isOnline} = useSyncStatus();
  const {data, error, isLoading} = useServerQuery('listDevices', {storeId});
  const query = useStoreQuery({
    key: ['deviceStatuses', data],
    topics: TOPICS,
    // Without the phones' reports, missing receipts could pass for complete ones.
    isEnabled: !isLoading,
    keepsPreviousData: true,
    read: context => listDeviceStatuses(context, data?.devices),
  });
  return (
    <Section title={t('devices.title')}>
      <QueryView query={query} skeleton={<Skeleton count={2} />}>
        {devices =>
          devices.map(device => (
            <DeviceCard key={device.deviceCode} device={device} />
          ))
        }
      </QueryView>
      <AppText variant="caption" tone="muted">
        {isOnline && !error ? t('devices.hint') : t('devices.offlineHint')}
      </AppText>
    </Section>
  );
}
