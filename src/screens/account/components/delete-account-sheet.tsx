import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Checkbox, ErrorBanner, Input, Sheet} from '../../../components';
import {useFormat} from '../../../context/format.context';
import {useNotice} from '../../../context/notice.context';
import {useRuntime} from '../../../context/runtime.context';
import {removeUserCarts} from '../../../features/cart.slice';
import {useAsyncAction} from '../../../hooks/use-async-action';
import {useCountdown} from '../../../hooks/use-countdown';
import {useAppDispatch} from '../../../hooks/use-redux';
import {useSession} from '../../../hooks/use-session';
import {SIGN_IN_CODE_LENGTH} from '../../../models/api.model';
import {extractSignInCode} from '../../auth/sign-in-schemas';
import {DeletionEffects, type DeletionPreview} from './deletion-effects';

interface DeleteAccountSheetProps {
  email: string;
  preview: DeletionPreview;
  onClose(): void;
}

/** Two steps: acknowledge the effects, then enter a newly mailed code. */
export function DeleteAccountSheet({
  email,
  preview,
  onClose,
}: DeleteAccountSheetProps) {
  const {t} = useTranslation(['account', 'auth']);
  const {language} = useFormat();
  const runtime = useRuntime();
  const dispatch = useAppDispatch();
  const {showSuccess} = useNotice();
  const resendSeconds = useCountdown(
    useSession(session => session.signInRetryAt.requestCode),
  );
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [code, setCode] = useState('');
  const [error, setError] = useState<unknown>();

  const codeRequest = useAsyncAction(async () => {
    setError(undefined);
    await runtime.requestCode(email, language);
    setCode('');
    setIsCodeSent(true);
  }, setError);

  const deletion = useAsyncAction(async () => {
    setError(undefined);
    const {activeAccount} = runtime.getSnapshot();
    await runtime.deleteAccount(code);
    if (activeAccount) {
      dispatch(removeUserCarts(activeAccount.userId));
    }
    showSuccess(t('deletion.done'));
  }, setError);

  const action = isCodeSent
    ? {
        label: t('deletion.confirm'),
        isDisabled: code.length < SIGN_IN_CODE_LENGTH,
        onPress: deletion.run,
      }
    : {
        label: t('auth:signIn.sendCode'),
        isDisabled: !isAcknowledged,
        onPress: codeRequest.run,
      };

  return (
    <Sheet
      icon="warning-outline"
      tone="negative"
      title={t('deletion.question')}
      subtitle={t('deletion.irreversible')}
      footer={<ErrorBanner error={error} />}
      action={{...action, tone: 'negative'}}
      onClose={onClose}>
      {isCodeSent && (
        <>
          <Input
            autoFocus
            variant="code"
            label={t('deletion.code')}
            hint={t('deletion.codeHint', {email})}
            keyboardType="number-pad"
            autoComplete="one-time-code"
            value={code}
            onChange={text => setCode(extractSignInCode(text))}
          />
          <Button
            variant="plain"
            size="small"
            label={
              resendSeconds > 0
                ? t('auth:code.resendIn', {seconds: resendSeconds})
                : t('auth:code.resend')
            }
            isDisabled={resendSeconds > 0}
            className="-my-3"
            onPress={codeRequest.run}
          />
        </>
      )}
      <DeletionEffects email={email} preview={preview} />
      {!isCodeSent && (
        <Checkbox
          label={t('deletion.acknowledge')}
          value={isAcknowledged}
          onChange={setIsAcknowledged}
        />
      )}
    </Sheet>
  );
}
