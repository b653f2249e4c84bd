import type {StackParamList} from '../navigation/types';
import {useAppNavigation} from './use-app-navigation';

/** For a tab or a pushed screen. Only the routes that the person may open are registered. */
export function useIsRoutePermitted(): (name: keyof StackParamList) => boolean {
  const navigation = useAppNavigation();
  return name =>
    [navigation.getState(), navigation.getParent()?.getState()].some(state =>
      state?.routeNames.includes(name),
    );
}
