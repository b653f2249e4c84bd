import {HandoversScreen} from '../../screens/sync/handovers.screen';
import {SyncScreen} from '../../screens/sync/sync.screen';
import type {Routes} from '../route-definition';

export type SyncParamList = {
  Sync: undefined;
  Handovers: undefined;
};

export const syncRoutes: Routes<SyncParamList> = {
  Sync: {getScreen: () => SyncScreen, title: 'sync:title'},
  Handovers: {
    getScreen: () => HandoversScreen,
    title: 'sync:handovers.title',
    permission: 'owner',
  },
};
