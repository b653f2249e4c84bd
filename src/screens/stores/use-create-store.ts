import {useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {useRuntime} from '../../context/runtime.context';
import {selectLanguage} from '../../features/session.slice';
import {useAppSelector} from '../../hooks/use-redux';
import {useZodForm} from '../../hooks/use-zod-form';
import {DEFAULT_SETTINGS} from '../../models/settings.model';
import {
  storeFormSchema,
  toStoreFormInput,
  type StoreFormValues,
} from './store-form';

/** Returns an empty store form and the function that creates and opens its store. */
export function useCreateStore() {
  const runtime = useRuntime();
  const language = useAppSelector(selectLanguage);
  const form = useZodForm(storeFormSchema, toStoreFormInput(DEFAULT_SETTINGS));
  // One id per form, so that a retry after a lost reply finds the same store.
  const [storeId] = useState(() => createUuid());

  function createStore({ownerName, ...settings}: StoreFormValues) {
    return runtime.createStore({
      storeId,
      settings,
      language,
      utcOffsetMinutes: -new Date().getTimezoneOffset(),
      ...(ownerName && {displayName: ownerName}),
    });
  }

  return {form, createStore};
}
