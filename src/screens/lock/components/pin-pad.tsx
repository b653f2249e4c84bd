import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Keypad} from '../../../components';
import {PIN_LENGTH} from '../../../domain/pin';
import {useAnnouncement} from '../../../hooks/use-announcement';
import {useErrorMessage} from '../../../hooks/use-error-message';
import {joinClassNames} from '../../../utils/class-names';

function PinDots({digitCount}: {digitCount: number}) {
  const {t} = useTranslation('shifts');
  return (
    <View
      accessible
      role="img"
      aria-label={t('pin.progress', {digitCount, length: PIN_LENGTH})}
      className="flex-row justify-center gap-5 pt-1">
      {Array.from({length: PIN_LENGTH}, (_, index) => (
        <View
          key={index}
          className={joinClassNames(
            'h-[18px] w-[18px] rounded-full border-2',
            index < digitCount
              ? 'border-brand-ink bg-brand-ink'
              : 'border-outline bg-surface',
          )}
        />
      ))}
    </View>
  );
}

interface PinPadProps {
  /** While set, it is shown and the keys do nothing. */
  waitMessage?: string;
  /** Called at the last digit. The pad then clears, and shows any error that it throws. */
  onSubmit(pin: string): Promise<unknown>;
}

export function PinPad({waitMessage, onSubmit}: PinPadProps) {
  const getErrorMessage = useErrorMessage();
  const [pin, setPin] = useState('');
  const [error, setError] = useState<unknown>();
  const errorMessage = error ? getErrorMessage(error) : undefined;
  const isEditable = !waitMessage && pin.length < PIN_LENGTH;
  useAnnouncement(errorMessage);

  function changePin(nextPin: string) {
    if (!isEditable) {
      return;
    }
    setPin(nextPin);
    setError(undefined);
    if (nextPin.length === PIN_LENGTH) {
      onSubmit(nextPin)
        .catch(setError)
        .finally(() => setPin(''));
    }
  }

  return (
    <>
      <PinDots digitCount={pin.length} />
      <View className="min-h-10 justify-center">
        <AppText
          isTabular
          variant="control"
          tone="negative"
          className="text-center">
          {waitMessage ?? errorMessage}
        </AppText>
      </View>
      <View
        aria-disabled={!!waitMessage}
        className={waitMessage ? 'opacity-40' : 'opacity-100'}>
        <Keypad
          onDigits={digit => changePin(pin + digit)}
          onBackspace={() => changePin(pin.slice(0, -1))}
          onClear={() => changePin('')}
        />
      </View>
    </>
  );
}
