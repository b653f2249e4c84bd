import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../context/notice.context';
import {useRuntime} from '../../context/runtime.context';
import {useStoreContext} from '../../context/store.context';
import {useSession} from '../../hooks/use-session';
import {useSignOut} from '../../hooks/use-sign-out';
import {findOpenShift} from '../../services/shifts/shift.service';

/** Returns a function that leads to the lock screen. An owner gets there only by signing out. */
export function useSwitchCashier(onPinNeeded: () => void): () => Promise<void> {
  const {t} = useTranslation('shifts');
  const runtime = useRuntime();
  const context = useStoreContext();
  const confirm = useConfirm();
  const account = useSession(session => session.activeAccount);
  const signOutOwner = useSignOut(t('switch.ownerMessage'));

  async function lockPhone() {
    const isConfirmed =
      !findOpenShift(context) ||
      (await confirm({
        title: t('switch.openShiftTitle'),
        message: t('switch.openShiftMessage'),
        confirmLabel: t('switch.confirm'),
      }));
    if (!isConfirmed) {
      return;
    }
    if (account?.hasPin) {
      await runtime.lockPhone();
    } else {
      onPinNeeded();
    }
  }

  return account?.isOwner ? signOutOwner : lockPhone;
}
