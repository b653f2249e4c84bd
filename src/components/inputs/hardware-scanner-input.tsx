import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState, StyleSheet, TextInput} from 'react-native';
import {useDevices} from '../../context/devices.context';
import {useNotice, useNoticeState} from '../../context/notice.context';
import {createCodeReader} from '../../domain/scanner-keys';
import {
  isAnyFieldFocused,
  subscribeToFieldBlur,
} from '../../hooks/use-field-focus';

// A view with no size or no opacity cannot hold the focus.
const styles = StyleSheet.create({
  input: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: 1,
    height: 1,
    padding: 0,
    color: 'transparent',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

interface HardwareScannerInputProps {
  /**
   * Receives each code. The scan is signalled as rejected if this returns false
   * or throws. Without it, scans are discarded, so their Enter presses no button.
   */
  onScan?(code: string): unknown;
  /** Set it when the input mounts with a Sheet, inside it. */
  isInModal?: boolean;
}

/** Returns the focus to the input whenever no text field needs it. */
function useRetainedFocus() {
  const inputRef = useRef<TextInput>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  // Deferred, because a field's focus event follows the previous input's blur event.
  const requestFocus = useCallback(() => {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => {
      if (!isAnyFieldFocused()) {
        inputRef.current?.focus();
      }
    }, 0);
  }, []);

  useEffect(() => {
    requestFocus();
    const unsubscribeFromFieldBlur = subscribeToFieldBlur(requestFocus);
    const appStateSubscription = AppState.addEventListener(
      'change',
      requestFocus,
    );
    return () => {
      clearTimeout(timerRef.current);
      unsubscribeFromFieldBlur();
      appStateSubscription.remove();
    };
  }, [requestFocus]);

  return {inputRef, requestFocus};
}

function ActiveScannerInput({onScan}: HardwareScannerInputProps) {
  const {t} = useTranslation('till');
  const {scanFeedback} = useDevices();
  const {showError} = useNotice();
  const {inputRef, requestFocus} = useRetainedFocus();
  const [codeReader] = useState(createCodeReader);

  async function submitText(text: string) {
    const code = codeReader.readCode(text);
    if (code === '') {
      return;
    }
    try {
      const isAccepted = onScan !== undefined && (await onScan(code)) !== false;
      scanFeedback.signalScan(isAccepted ? 'accepted' : 'rejected');
    } catch (error) {
      scanFeedback.signalScan('rejected');
      showError(error);
    }
  }

  return (
    <TextInput
      ref={inputRef}
      testID="hardware-scanner-input"
      aria-label={t('scan.inputLabel')}
      importantForAccessibility="no"
      accessibilityElementsHidden
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      caretHidden
      contextMenuHidden
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      blurOnSubmit={false}
      style={styles.input}
      onBlur={requestFocus}
      onChangeText={text => codeReader.trackChange(text, Date.now())}
      onSubmitEditing={event => submitText(event.nativeEvent.text)}
    />
  );
}

function useIsOnTopLayer(isInModal: boolean): boolean {
  const {topModalId} = useNoticeState();
  const [parentModalId] = useState(topModalId);
  const [ownModalId, setOwnModalId] = useState<string>();
  // A modal registers just after its children mount.
  if (isInModal && !ownModalId && topModalId && topModalId !== parentModalId) {
    setOwnModalId(topModalId);
  }
  return topModalId === ownModalId && isInModal === (ownModalId !== undefined);
}

/** An invisible input that takes a keyboard-wedge scanner's keys while its screen or sheet is on top. */
export function HardwareScannerInput({
  onScan,
  isInModal = false,
}: HardwareScannerInputProps) {
  const isScreenFocused = useIsFocused();
  const isOnTopLayer = useIsOnTopLayer(isInModal);
  const isConfirming = useNoticeState().confirmation !== undefined;
  return isScreenFocused && isOnTopLayer ? (
    <ActiveScannerInput onScan={isConfirming ? undefined : onScan} />
  ) : null;
}
