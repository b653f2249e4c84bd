import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useEffect, useId, useLayoutEffect} from 'react';
import {Keyboard, Platform, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useNotice, useNoticeState} from '../../context/notice.context';
import {ThemeRoot} from '../../context/theme.context';
import {KeyboardSafeView} from '../layout/keyboard-safe-view';
import {ModalWindow} from './modal-window';
import {NoticeHost} from './notice-host';
import type {ModalProps} from './transparent-modal';

/**
 * A dimmed full-window Modal with the theme, gestures, notices and keyboard
 * avoidance. It is open while mounted. To stack two, render one in the other.
 */
export function AppModal({label, onClose, children}: ModalProps) {
  const modalId = useId();
  const {bottom} = useSafeAreaInsets();
  const {registerModal, resolveConfirmation} = useNotice();
  const {confirmation} = useNoticeState();

  useEffect(() => registerModal(modalId), [registerModal, modalId]);

  useLayoutEffect(() => {
    // On a phone, a field under the modal would keep the focus and its keyboard.
    if (Platform.OS !== 'web') {
      Keyboard.dismiss();
    }
  }, []);

  function closeTopLayer() {
    if (confirmation) {
      resolveConfirmation(false);
    } else {
      onClose();
    }
  }

  return (
    <ModalWindow label={label} onClose={closeTopLayer}>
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
    </ModalWindow>
  );
}
