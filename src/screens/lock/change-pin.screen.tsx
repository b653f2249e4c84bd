import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../components';
import {useNotice} from '../../context/notice.context';
import {useRuntime} from '../../context/runtime.context';
import {useStoreContext} from '../../context/store.context';
import type {ScreenProps} from '../../navigation/types';
import {LockLayout} from './components/lock-layout';
import {NewPinStep} from './components/new-pin-step';
import {ThrottledPinPad} from './components/throttled-pin-pad';

export function ChangePinScreen({navigation}: ScreenProps<'ChangePin'>) {
  const {t} = useTranslation('shifts');
  const runtime = useRuntime();
  const {userId, userName} = useStoreContext();
  const {showSuccess} = useNotice();
  const [currentPin, setCurrentPin] = useState<string>();

  async function verifyCurrentPin(pin: string) {
    await runtime.verifyPin(userId, pin);
    setCurrentPin(pin);
  }

  async function savePin(pin: string) {
    await runtime.setPin(pin, currentPin);
    showSuccess(t('pin.changed'));
    navigation.goBack();
  }

  if (currentPin) {
    return <NewPinStep onSubmit={savePin} onBack={navigation.goBack} />;
  }
  return (
    <LockLayout
      illustration={<Avatar name={userName} size="large" />}
      title={t('pin.change')}
      subtitle={t('pin.enterCurrent')}
      onBack={navigation.goBack}>
      <ThrottledPinPad userId={userId} onSubmit={verifyCurrentPin} />
    </LockLayout>
  );
}
