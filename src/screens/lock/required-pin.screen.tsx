import {useTranslation} from 'react-i18next';
import {Button} from '../../components';
import {useRuntime} from '../../context/runtime.context';
import {useSignOut} from '../../hooks/use-sign-out';
import {NewPinStep} from './components/new-pin-step';

/** Shown to a cashier who has just signed in on a shared phone, before anything else. */
export function RequiredPinScreen() {
  const {t} = useTranslation('auth');
  const runtime = useRuntime();
  const signOut = useSignOut();
  return (
    <NewPinStep onSubmit={runtime.setPin}>
      <Button
        variant="plain"
        size="small"
        label={t('signOut.action')}
        onPress={signOut}
      />
    </NewPinStep>
  );
}
