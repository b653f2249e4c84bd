import type {Routes} from '../route-definition';

export type ImportParamList = {
  ImportProducts: undefined;
};

export const importRoutes: Routes<ImportParamList> = {};
