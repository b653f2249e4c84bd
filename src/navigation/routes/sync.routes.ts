import type {Routes} from '../route-definition';

export type SyncParamList = {
  Sync: undefined;
};

export const syncRoutes: Routes<SyncParamList> = {};
