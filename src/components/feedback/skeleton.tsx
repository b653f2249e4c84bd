import {useEffect, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {Card} from '../display/card';
import {Grid} from '../layout/grid';

const PULSE_DURATION_MS = 800;

function Pulse({children}: PropsWithChildren) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.45, {duration: PULSE_DURATION_MS}), -1, true),
    );
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}

function SkeletonRow() {
  return (
    <Card padding="small" className="flex-row items-center gap-3">
      <View className="h-10 w-10 rounded-field bg-track" />
      <View className="flex-1 gap-2">
        <View className="h-3.5 w-3/5 rounded-full bg-track" />
        <View className="h-2.5 w-2/5 rounded-full bg-track" />
      </View>
      <View className="h-3.5 w-14 rounded-full bg-track" />
    </Card>
  );
}

function SkeletonTile() {
  return (
    <Card padding="small" className="gap-3">
      <View className="h-10 w-10 rounded-field bg-track" />
      <View className="h-3.5 w-4/5 rounded-full bg-track" />
      <View className="h-2.5 w-2/5 rounded-full bg-track" />
    </Card>
  );
}

interface SkeletonProps {
  count?: number;
  /** Draws rows for one column, and tiles for more. */
  columnCount?: number;
}

export function Skeleton({count = 6, columnCount = 1}: SkeletonProps) {
  const {t} = useTranslation();
  const Placeholder = columnCount === 1 ? SkeletonRow : SkeletonTile;
  return (
    <View accessible role="progressbar" aria-label={t('states.loading')}>
      <Pulse>
        <Grid columnCount={columnCount}>
          {Array.from({length: count}, (_, index) => (
            <Placeholder key={index} />
          ))}
        </Grid>
      </Pulse>
    </View>
  );
}
