import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {WIDE_LAYOUT_MIN_WIDTH} from '../utils/theme';

/** Returns the bottom safe-area inset, or 0 where the tab bar covers it. */
export function useBottomInset(): number {
  const {bottom} = useSafeAreaInsets();
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return isInsideTabs ? 0 : bottom;
}

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}
