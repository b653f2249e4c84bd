import {useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, useSyncExternalStore} from 'react';
import {useStoreContext, useTopicVersions} from '../context/store.context';
import type {StoreSettings} from '../models/settings.model';
import {getSettings} from '../services/settings.service';
import type {StoreContext} from '../services/store-context';
import {TOPICS, type Topic} from '../storage/record-groups';

type Selector<Value> = (context: StoreContext) => Value;

function useSelectedValue<Value>(
  select: Selector<Value>,
  topics: readonly Topic[],
  subscribe: (onChange: () => void) => () => void,
): Value {
  const context = useStoreContext();
  const {getVersion} = useTopicVersions();
  const version = useSyncExternalStore(subscribe, () => getVersion(topics));
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `version` stands for the tables that `select` reads.
  return useMemo(() => select(context), [select, context, version]);
}

/**
 * Reads from the store's in-memory tables, and re-renders a focused screen when
 * one of `topics` changes. The result is memoized while `select` is stable.
 */
export function useStoreSelector<Value>(
  select: Selector<Value>,
  topics: readonly Topic[] = TOPICS,
): Value {
  const versions = useTopicVersions();
  const navigation = useNavigation();
  // `useIsFocused` would re-render the caller on every navigation to or from its screen.
  const subscribeWhileFocused = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation.addListener('focus', onChange);
      const unsubscribe = versions.subscribe(() => {
        if (navigation.isFocused()) {
          onChange();
        }
      });
      return () => {
        removeFocusListener();
        unsubscribe();
      };
    },
    [navigation, versions],
  );
  return useSelectedValue(select, topics, subscribeWhileFocused);
}

/** Stays current without the focus, and outside a navigator. */
export function useStoreSettings(): StoreSettings {
  return useSelectedValue(
    getSettings,
    ['settings'],
    useTopicVersions().subscribe,
  );
}
