import {useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components';
import {assertValidNewPin, PIN_LENGTH} from '../../../domain/pin';
import {useSession} from '../../../hooks/use-session';
import {AppError} from '../../../utils/app-error';
import {LockLayout} from './lock-layout';
import {PinPad} from './pin-pad';

interface NewPinStepProps extends PropsWithChildren {
  onSubmit(pin: string): Promise<void>;
  onBack?(): void;
}

/** Asks the active cashier for a new PIN, twice. */
export function NewPinStep({onSubmit, onBack, children}: NewPinStepProps) {
  const {t} = useTranslation('shifts');
  const name = useSession(session => session.activeAccount?.name ?? '');
  const [firstPin, setFirstPin] = useState<string | null>(null);

  async function submitFirstPin(pin: string) {
    assertValidNewPin(pin);
    setFirstPin(pin);
  }

  async function submitRepeatedPin(pin: string) {
    if (pin !== firstPin) {
      setFirstPin(null);
      throw new AppError('pinMismatch', 'pin differs from firstPin');
    }
    await onSubmit(pin);
  }

  return (
    <LockLayout
      illustration={<Avatar name={name} size="large" />}
      title={firstPin ? t('pin.repeatTitle') : t('pin.createTitle', {name})}
      subtitle={
        firstPin
          ? t('pin.repeatSubtitle')
          : t('pin.createSubtitle', {length: PIN_LENGTH})
      }
      onBack={firstPin ? () => setFirstPin(null) : onBack}>
      <PinPad onSubmit={firstPin ? submitRepeatedPin : submitFirstPin} />
      {children}
    </LockLayout>
  );
}
