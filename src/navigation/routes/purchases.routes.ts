import type {Position} from '../../models/common.model';
import {PurchaseDetailScreen} from '../../screens/purchases/purchase-detail.screen';
import type {PurchaseFormLine} from '../../screens/purchases/purchase-form';
import {PurchaseFormScreen} from '../../screens/purchases/purchase-form.screen';
import {PurchaseListScreen} from '../../screens/purchases/purchase-list.screen';
import {SupplierDetailScreen} from '../../screens/suppliers/supplier-detail.screen';
import {SupplierListScreen} from '../../screens/suppliers/supplier-list.screen';
import type {CostIncrease} from '../../services/purchase-effects.service';
import type {Routes} from '../route-definition';

export type PurchasesParamList = {
  Purchases: undefined;
  PurchaseForm:
    {supplierId?: string | null; lines?: PurchaseFormLine[]} | undefined;
  /** `costIncreases` is set right after saving, for the margin warning. */
  PurchaseDetail: {purchase: Position; costIncreases?: CostIncrease[]};
  Suppliers: undefined;
  SupplierDetail: {supplierId: string};
};

export const purchasesRoutes: Routes<PurchasesParamList> = {
  Purchases: {
    getScreen: () => PurchaseListScreen,
    title: 'purchases:title',
    permission: 'owner',
    drawer: {group: 'stock', icon: 'bag-handle-outline'},
  },
  PurchaseForm: {
    getScreen: () => PurchaseFormScreen,
    title: 'purchases:form.title',
    permission: 'owner',
  },
  PurchaseDetail: {
    getScreen: () => PurchaseDetailScreen,
    title: 'purchases:detail.title',
    permission: 'owner',
  },
  Suppliers: {
    getScreen: () => SupplierListScreen,
    title: 'purchases:suppliers.title',
    permission: 'suppliers',
    drawer: {group: 'stock', icon: 'business-outline'},
  },
  SupplierDetail: {
    getScreen: () => SupplierDetailScreen,
    title: 'purchases:supplier',
    permission: 'suppliers',
  },
};
