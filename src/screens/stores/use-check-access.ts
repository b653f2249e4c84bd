import {useTranslation} from 'react-i18next';
import {useNotice} from '../../context/notice.context';
import {useRuntime} from '../../context/runtime.context';

/** Returns a function that asks the server for the account's stores, and says if it has none. */
export function useCheckAccess(): () => Promise<void> {
  const {t} = useTranslation('stores');
  const runtime = useRuntime();
  const {showInfo} = useNotice();
  return async () => {
    await runtime.refreshMemberships();
    if (runtime.getSnapshot().memberships.length === 0) {
      showInfo(t('noAccess.stillNone'));
    }
  };
}
