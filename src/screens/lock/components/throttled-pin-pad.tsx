import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRuntime} from '../../../context/runtime.context';
import {useCountdown} from '../../../hooks/use-countdown';
import {PinPad} from './pin-pad';

interface ThrottledPinPadProps {
  userId: string;
  onSubmit(pin: string): Promise<unknown>;
}

/** Asks for the existing PIN of `userId`, and counts down the runtime's wait after wrong ones. */
export function ThrottledPinPad({userId, onSubmit}: ThrottledPinPadProps) {
  const {t} = useTranslation('shifts');
  const runtime = useRuntime();
  const getRetryAt = () => Date.now() + runtime.getPinWaitMs(userId);
  const [retryAt, setRetryAt] = useState(getRetryAt);
  const seconds = useCountdown(retryAt);
  return (
    <PinPad
      waitMessage={seconds > 0 ? t('errors.pinWait', {seconds}) : undefined}
      onSubmit={pin => onSubmit(pin).finally(() => setRetryAt(getRetryAt()))}
    />
  );
}
