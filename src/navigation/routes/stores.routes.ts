import {AddStoreScreen} from '../../screens/stores/add-store.screen';
import {EditStoreScreen} from '../../screens/stores/edit-store.screen';
import type {Routes} from '../route-definition';

export type StoresParamList = {
  AddStore: undefined;
  /** Edits the active store. */
  StoreForm: undefined;
};

export const storesRoutes: Routes<StoresParamList> = {
  AddStore: {
    getScreen: () => AddStoreScreen,
    title: 'stores:addStore',
    permission: 'owner',
  },
  StoreForm: {
    getScreen: () => EditStoreScreen,
    title: 'stores:profile',
    permission: 'owner',
    drawer: {group: 'manage', icon: 'storefront-outline'},
  },
};
