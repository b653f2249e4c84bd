import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components';
import {useRuntime} from '../../../context/runtime.context';
import {useSession} from '../../../hooks/use-session';
import {DeleteAccountSheet} from './delete-account-sheet';
import type {DeletionPreview} from './deletion-effects';

/** Needs no open store, so that an account without one can be deleted too. */
export function DeleteAccountButton({variant}: {variant: 'tinted' | 'plain'}) {
  const {t} = useTranslation('account');
  const runtime = useRuntime();
  const email = useSession(session => session.activeAccount?.email);
  const [preview, setPreview] = useState<DeletionPreview>();

  async function openSheet() {
    setPreview(await runtime.callFunction('previewAccountDeletion', {}));
  }

  return (
    <>
      <Button
        variant={variant}
        size="small"
        tone="negative"
        icon="trash-outline"
        label={t('deletion.open')}
        onPress={openSheet}
      />
      {preview && email !== undefined && (
        <DeleteAccountSheet
          email={email}
          preview={preview}
          onClose={() => setPreview(undefined)}
        />
      )}
    </>
  );
}
