import {RefreshControl} from 'react-native';
import {useTheme} from '../context/theme.context';
import {useAsyncAction} from './use-async-action';

/** Returns a scroll view's `refreshControl`, if there is an `onRefresh`. */
export function useRefreshControl(onRefresh?: () => Promise<unknown>) {
  const {colors} = useTheme();
  const {run, isBusy} = useAsyncAction(() => onRefresh?.());
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isBusy}
        onRefresh={run}
        tintColor={colors.brandInk}
        colors={[colors.brandInk]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}
