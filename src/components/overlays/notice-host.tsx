import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {useNoticeState} from '../../context/notice.context';
import {Toast} from '../feedback/toast';
import {Confirmation} from './confirmation';

/**
 * Draws the toast and the confirmation over `children`. One host wraps the app
 * and one wraps each modal's content, because a Modal covers everything outside
 * it and iOS cannot present two sibling Modals. Only the top host draws.
 */
export function NoticeHost({
  modalId,
  children,
}: PropsWithChildren<{modalId?: string}>) {
  const {toast, confirmation, topModalId} = useNoticeState();
  const isTopHost = modalId === topModalId;
  const isConfirming = isTopHost && confirmation !== undefined;
  return (
    <View className="flex-1">
      <View aria-hidden={isConfirming} collapsable={false} className="flex-1">
        {children}
      </View>
      {isConfirming && <Confirmation {...confirmation} />}
      {isTopHost && toast && <Toast toast={toast} />}
    </View>
  );
}
