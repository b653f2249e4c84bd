import {ImportProductsScreen} from '../../screens/import/import-products.screen';
import type {Routes} from '../route-definition';

export type ImportParamList = {
  ImportProducts: undefined;
};

export const importRoutes: Routes<ImportParamList> = {
  ImportProducts: {
    getScreen: () => ImportProductsScreen,
    title: 'import:title',
    permission: 'owner',
    drawer: {group: 'stock', icon: 'cloud-upload-outline'},
  },
};
