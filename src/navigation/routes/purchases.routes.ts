import type {Position} from '../../models/common.model';
import type {Routes} from '../route-definition';

export type PurchasesParamList = {
  Purchases: undefined;
  PurchaseForm: undefined;
  PurchaseDetail: {purchase: Position};
  Suppliers: undefined;
  SupplierDetail: {supplierId: string};
};

export const purchasesRoutes: Routes<PurchasesParamList> = {};
