import {useRuntime} from '../../context/runtime.context';
import type {ScreenProps} from '../../navigation/types';
import {NewPinStep} from './components/new-pin-step';

/** The phone's only user sets a PIN, and the phone locks so that another cashier can sign in. */
export function SharePhoneScreen({navigation}: ScreenProps<'SharePhone'>) {
  const runtime = useRuntime();

  async function lockWithPin(pin: string) {
    await runtime.setPin(pin);
    await runtime.lockPhone();
  }

  return <NewPinStep onSubmit={lockWithPin} onBack={navigation.goBack} />;
}
