import {useEffect, type PropsWithChildren} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const DURATION_MS = 220;

interface SlideInProps extends PropsWithChildren {
  fromX?: number;
  fromY: number;
  style?: StyleProp<ViewStyle>;
}

/** Moves its children from an offset to their layout position on mount. */
export function SlideIn({fromX = 0, fromY, style, children}: SlideInProps) {
  const remainingFraction = useSharedValue(1);

  useEffect(() => {
    remainingFraction.set(
      withTiming(0, {duration: DURATION_MS, easing: Easing.out(Easing.cubic)}),
    );
  }, [remainingFraction]);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: fromX * remainingFraction.get()},
      {translateY: fromY * remainingFraction.get()},
    ],
  }));

  return (
    <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
  );
}
