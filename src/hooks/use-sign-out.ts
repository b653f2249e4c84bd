import {useTranslation} from 'react-i18next';
import {useConfirm} from '../context/notice.context';
import {useRuntime} from '../context/runtime.context';

/** Returns a function that asks, with a warning about unsent records, and signs out. */
export function useSignOut(): () => Promise<void> {
  const {t} = useTranslation('auth');
  const runtime = useRuntime();
  const confirm = useConfirm();

  return async () => {
    const unsentCount = runtime.getUnsentCount();
    const isConfirmed = await confirm(
      unsentCount > 0
        ? {
            title: t('signOut.unsentTitle', {count: unsentCount}),
            message: t('signOut.unsentMessage'),
            confirmLabel: t('signOut.confirmAnyway'),
            isDestructive: true,
          }
        : {
            title: t('signOut.title'),
            message: t('signOut.message'),
            confirmLabel: t('signOut.action'),
          },
    );
    if (isConfirmed) {
      await runtime.signOut();
    }
  };
}
