import type {Routes} from '../route-definition';

export type SettingsParamList = {
  Settings: undefined;
};

export const settingsRoutes: Routes<SettingsParamList> = {};
