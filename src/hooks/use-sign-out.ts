import {useTranslation} from 'react-i18next';
import {useConfirm} from '../context/notice.context';
import {useRuntime} from '../context/runtime.context';

/**
 * Returns a function that asks, with a warning about unsent records, and signs out.
 * `explanation` replaces the usual message, and precedes that warning.
 */
export function useSignOut(explanation?: string): () => Promise<void> {
  const {t} = useTranslation('auth');
  const runtime = useRuntime();
  const confirm = useConfirm();

  return async () => {
    const unsentCount = runtime.getUnsentCount();
    const isConfirmed = await confirm(
      unsentCount > 0
        ? {
            title: t('signOut.unsentTitle', {count: unsentCount}),
            message: [explanation, t('signOut.unsentMessage')]
              .filter(Boolean)
              .join('\n\n'),
            confirmLabel: t('signOut.confirmAnyway'),
            isDestructive: true,
          }
        : {
            title: t('signOut.title'),
            message: explanation ?? t('signOut.message'),
            confirmLabel: t('signOut.action'),
          },
    );
    if (isConfirmed) {
      await runtime.signOut();
    }
  };
}
