import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Amount,
  AppText,
  Avatar,
  Badge,
  Button,
  Card,
  PlainRow,
  SettingsGroup,
  SummaryRow,
} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {getPosition} from '../../../domain/position';
import {useAppNavigation} from '../../../hooks/use-app-navigation';
import {usePermission} from '../../../hooks/use-permission';
import type {ShiftOpen} from '../../../models/shift.model';
import {useShiftSummary} from '../use-shift';
import {CashMovementSheet} from './cash-movement-sheet';
import {DIRECTION_STYLES, MovementRow} from './movement-row';

const DIRECTIONS = ['in', 'out'] as const;

/** The person's own open shift, with its cash movements. */
export function CurrentShift({opening}: {opening: ShiftOpen}) {
  const {t} = useTranslation('shifts');
  const {formatDateTime} = useFormat();
  const navigation = useAppNavigation();
  const isOwner = usePermission('owner');
  const shift = getPosition(opening);
  const {data: summary} = useShiftSummary(shift);
  const [sheetDirection, setSheetDirection] = useState<'in' | 'out'>();
  return (
    <>
      <Card radius="large" padding="none">
        <PlainRow
          leading={<Avatar name={opening.employeeName} />}
          title={opening.employeeName}
          subtitle={t('current.since', {time: formatDateTime(opening.at)})}
          trailing={<Badge tone="brand" label={t('status.open')} />}
        />
        <View className="gap-3 px-3 pb-3">
          <View
            accessible
            className="items-center rounded-button bg-brand-wash px-4 py-3">
            <AppText variant="label" tone="brand">
              {t('fields.openingFloat')}
            </AppText>
            <Amount
              variant="headline"
              tone="brand"
              value={opening.openingFloat}
            />
          </View>
          {isOwner ? (
            <SummaryRow
              label={t('fields.expected')}
              amount={summary?.totals?.expected}
              onPress={() => navigation.navigate('ShiftDetail', {shift})}
            />
          ) : (
            <AppText variant="caption" tone="muted" className="text-center">
              {t('current.blindHint')}
            </AppText>
          )}
          <View className="flex-row gap-2">
            {DIRECTIONS.map(direction => (
              <Button
                key={direction}
                {...DIRECTION_STYLES[direction]}
                variant="tinted"
                label={t(`movement.${direction}.title`)}
                className="flex-1"
                onPress={() => setSheetDirection(direction)}
              />
            ))}
          </View>
        </View>
      </Card>
      {!!summary?.movements.length && (
        <SettingsGroup title={t('movement.title')}>
          {summary.movements.map(movement => (
            <MovementRow key={movement.id} movement={movement} />
          ))}
        </SettingsGroup>
      )}
      {sheetDirection && (
        <CashMovementSheet
          shift={shift}
          direction={sheetDirection}
          onClose={() => setSheetDirection(undefined)}
        />
      )}
    </>
  );
}
