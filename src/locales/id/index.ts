import {accountMessages} from './account';
import {authMessages} from './auth';
import {booksMessages} from './books';
import {commonMessages} from './common';
import {customersMessages} from './customers';
import {dashboardMessages} from './dashboard';
import {employeesMessages} from './employees';
import {importMessages} from './import';
import {productsMessages} from './products';
import {purchasesMessages} from './purchases';
import {receiptsMessages} from './receipts';
import {reportsMessages} from './reports';
import {salesMessages} from './sales';
import {settingsMessages} from './settings';
import {shellMessages} from './shell';
import {shiftsMessages} from './shifts';
import {stockMessages} from './stock';
import {storesMessages} from './stores';
import {syncMessages} from './sync';
import {tillMessages} from './till';

export const indonesianMessages = {
  account: accountMessages,
  auth: authMessages,
  books: booksMessages,
  common: commonMessages,
  customers: customersMessages,
  dashboard: dashboardMessages,
  employees: employeesMessages,
  import: importMessages,
  products: productsMessages,
  purchases: purchasesMessages,
  receipts: receiptsMessages,
  reports: reportsMessages,
  sales: salesMessages,
  settings: settingsMessages,
  shell: shellMessages,
  shifts: shiftsMessages,
  stock: stockMessages,
  stores: storesMessages,
  sync: syncMessages,
  till: tillMessages,
};
