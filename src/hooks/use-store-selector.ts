import {useIsFocused} from '@react-navigation/native';
import {useMemo, useSyncExternalStore} from 'react';
import {useStoreContext, useTopicVersions} from '../context/store.context';
import type {StoreSettings} from '../models/settings.model';
import {getSettings} from '../services/settings.service';
import type {StoreContext} from '../services/store-context';
import {TOPICS, type Topic} from '../storage/record-groups';

type Selector<Value> = (context: StoreContext) => Value;

const skipSubscription = () => () => {};

function useSelectedValue<Value>(
  select: Selector<Value>,
  topics: readonly Topic[],
  isSubscribed: boolean,
): Value {
  const context = useStoreContext();
  const {subscribe, getVersion} = useTopicVersions();
  const version = useSyncExternalStore(
    isSubscribed ? subscribe : skipSubscription,
    () => getVersion(topics),
  );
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
  return useSelectedValue(select, topics, useIsFocused());
}

/** Stays current without the focus, and outside a navigator. */
export function useStoreSettings(): StoreSettings {
  return useSelectedValue(getSettings, ['settings'], true);
}
