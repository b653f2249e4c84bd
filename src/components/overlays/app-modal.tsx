import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useEffect, useId, type PropsWithChildren} from 'react';
import {Modal, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useNotice, useNoticeState} from '../../context/notice.context';
import {ThemeRoot} from '../../context/theme.context';
import {KeyboardSafeView} from '../layout/keyboard-safe-view';
import {NoticeHost} from './notice-host';

interface AppModalProps extends PropsWithChildren {
  /** Read by screen readers. */
  label: string;
  /** Called for Android's back action and VoiceOver's escape gesture. */
  onClose(): void;
}

/**
 * A dimmed full-window Modal with the theme, gestures, notices and keyboard
 * avoidance. It is open while mounted. To stack two, render one in the other.
 */
export function AppModal({label, onClose, children}: AppModalProps) {
  const modalId = useId();
  const {bottom} = useSafeAreaInsets();
  const {registerModal, resolveConfirmation} = useNotice();
  const {confirmation} = useNoticeState();

  useEffect(() => registerModal(modalId), [registerModal, modalId]);

  function closeTopLayer() {
    if (confirmation) {
      resolveConfirmation(false);
    } else {
      onClose();
    }
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={closeTopLayer}>
      <GestureHandlerRootView>
        <ThemeRoot>
          <NoticeHost modalId={modalId}>
            <View
              onAccessibilityEscape={closeTopLayer}
              className="flex-1 bg-scrim">
              <KeyboardSafeView bottomInset={bottom}>
                {/* The modal covers the tab bar. */}
                <BottomTabBarHeightContext value={undefined}>
                  {children}
                </BottomTabBarHeightContext>
              </KeyboardSafeView>
            </View>
          </NoticeHost>
        </ThemeRoot>
      </GestureHandlerRootView>
    </Modal>
  );
}
