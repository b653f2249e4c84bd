import {cashBookReport} from './definitions/cash-book.report';
import {expensesReport, incomeReport} from './definitions/entries.report';
import {paymentsReport} from './definitions/payments.report';
import {productSalesReport} from './definitions/product-sales.report';
import {profitAndLossReport} from './definitions/profit-and-loss.report';
import {purchasesReport} from './definitions/purchases.report';
import {receivablesReport} from './definitions/receivables.report';
import {stockReport} from './definitions/stock.report';
import {taxReport} from './definitions/tax.report';
import {transactionsReport} from './definitions/transactions.report';
import type {ReportDefinition, ReportId} from './report.types';

export const REPORTS: Record<ReportId, ReportDefinition> = {
  transactions: transactionsReport,
  payments: paymentsReport,
  productSales: productSalesReport,
  tax: taxReport,
  receivables: receivablesReport,
  stock: stockReport,
  purchases: purchasesReport,
  profitAndLoss: profitAndLossReport,
  cashBook: cashBookReport,
  income: incomeReport,
  expenses: expensesReport,
};
