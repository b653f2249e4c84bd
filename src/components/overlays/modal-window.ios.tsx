import {useState} from 'react';
import {View} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';
import {useNoticeState} from '../../context/notice.context';
import {TransparentModal, type ModalProps} from './transparent-modal';

/**
 * Only the first open modal is a view controller. UIKit refuses to present a
 * sibling, and dismissing one that presents another leaves it on screen, empty
 * and blocking every touch. Each further modal is a subview of the window.
 */
export function ModalWindow(props: ModalProps) {
  const {topModalId} = useNoticeState();
  const [isStacked] = useState(topModalId !== undefined);

  if (!isStacked) {
    return <TransparentModal {...props} />;
  }
  return (
    <FullWindowOverlay>
      {/* As in a Modal, touches must not bubble to the React parents. */}
      <View
        collapsable={false}
        onStartShouldSetResponder={() => true}
        className="flex-1">
        {props.children}
      </View>
    </FullWindowOverlay>
  );
}
