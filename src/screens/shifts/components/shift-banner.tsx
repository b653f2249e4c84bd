import {useTranslation} from 'react-i18next';
import {AppText, Icon, Touchable} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {useAppNavigation} from '../../../hooks/use-app-navigation';
import {useDisclosure} from '../../../hooks/use-disclosure';
import {useIsHistoryLoaded} from '../../../hooks/use-session';
import {useStoreSettings} from '../../../hooks/use-store-selector';
import {useToday} from '../../../hooks/use-today';
import {useOpenShift} from '../use-shift';
import {OpenShiftSheet} from './open-shift-sheet';

interface ReminderProps {
  message: string;
  actionLabel: string;
  onPress(): void;
}

function Reminder({message, actionLabel, onPress}: ReminderProps) {
  return (
    <Touchable
      onPress={onPress}
      className="mb-1 min-h-11 flex-row items-center gap-2 rounded-field bg-caution-wash px-3 py-1">
      <Icon name="time-outline" size={18} tone="caution" />
      <AppText variant="control" className="flex-1">
        {message}
      </AppText>
      <AppText variant="bodyStrong" tone="caution">
        {actionLabel}
      </AppText>
    </Touchable>
  );
}

/** Reminds the cashier to open a shift, or to close an earlier day's. Selling works either way. */
export function ShiftBanner() {
  const {t} = useTranslation('shifts');
  const {formatDay} = useFormat();
  const navigation = useAppNavigation();
  const {shiftsEnabled} = useStoreSettings();
  const isHistoryLoaded = useIsHistoryLoaded();
  const today = useToday();
  const opening = useOpenShift();
  const sheet = useDisclosure();

  if (!shiftsEnabled || !isHistoryLoaded) {
    return null;
  }
  return (
    <>
      {!opening && (
        <Reminder
          message={t('none.title')}
          actionLabel={t('open.title')}
          onPress={sheet.open}
        />
      )}
      {opening && opening.day < today && (
        <Reminder
          message={t('banner.stale', {day: formatDay(opening.day)})}
          actionLabel={t('close.action')}
          onPress={() => navigation.navigate('Shift')}
        />
      )}
      {sheet.isOpen && <OpenShiftSheet onClose={sheet.close} />}
    </>
  );
}
