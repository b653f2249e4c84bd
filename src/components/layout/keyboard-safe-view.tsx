import {useRef, useState, type PropsWithChildren} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';

const styles = StyleSheet.create({fill: {flex: 1}});

interface KeyboardSafeViewProps extends PropsWithChildren {
  /** Safe-area padding inside `children`, which the keyboard may cover. */
  bottomInset: number;
}

/**
 * Pads its content by the height that the keyboard covers. Android needs this
 * too: from version 15 it draws edge to edge and does not resize the window.
 */
export function KeyboardSafeView({
  bottomInset,
  children,
}: KeyboardSafeViewProps) {
  const viewRef = useRef<View>(null);
  const [topOffset, setTopOffset] = useState(0);

  function measureTopOffset() {
    viewRef.current?.measure((_x, _y, _width, _height, _pageX, pageY) =>
      setTopOffset(pageY),
    );
  }

  return (
    <View ref={viewRef} onLayout={measureTopOffset} style={styles.fill}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={topOffset - bottomInset}
        style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
