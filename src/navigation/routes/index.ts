import type {Routes} from '../route-definition';
import {accountRoutes, type AccountParamList} from './account.routes';
import {authRoutes, type AuthParamList} from './auth.routes';
import {booksRoutes, type BooksParamList} from './books.routes';
import {customersRoutes, type CustomersParamList} from './customers.routes';
import {dashboardRoutes, type DashboardParamList} from './dashboard.routes';
import {employeesRoutes, type EmployeesParamList} from './employees.routes';
import {importRoutes, type ImportParamList} from './import.routes';
import {productsRoutes, type ProductsParamList} from './products.routes';
import {purchasesRoutes, type PurchasesParamList} from './purchases.routes';
import {receiptsRoutes, type ReceiptsParamList} from './receipts.routes';
import {reportsRoutes, type ReportsParamList} from './reports.routes';
import {salesRoutes, type SalesParamList} from './sales.routes';
import {settingsRoutes, type SettingsParamList} from './settings.routes';
import {shiftsRoutes, type ShiftsParamList} from './shifts.routes';
import {stockRoutes, type StockParamList} from './stock.routes';
import {storesRoutes, type StoresParamList} from './stores.routes';
import {syncRoutes, type SyncParamList} from './sync.routes';
import {tillRoutes, type TillParamList} from './till.routes';

export type RouteParamList = AuthParamList &
  DashboardParamList &
  TillParamList &
  ReceiptsParamList &
  SalesParamList &
  CustomersParamList &
  ShiftsParamList &
  ProductsParamList &
  PurchasesParamList &
  StockParamList &
  ImportParamList &
  BooksParamList &
  ReportsParamList &
  EmployeesParamList &
  SyncParamList &
  AccountParamList &
  StoresParamList &
  SettingsParamList;

/** Within a group, the drawer lists routes in this order. */
export const ROUTES: Routes<RouteParamList> = {
  ...authRoutes,
  ...dashboardRoutes,
  ...tillRoutes,
  ...receiptsRoutes,
  ...salesRoutes,
  ...customersRoutes,
  ...shiftsRoutes,
  ...productsRoutes,
  ...purchasesRoutes,
  ...stockRoutes,
  ...importRoutes,
  ...booksRoutes,
  ...reportsRoutes,
  ...employeesRoutes,
  ...syncRoutes,
  ...accountRoutes,
  ...storesRoutes,
  ...settingsRoutes,
};
