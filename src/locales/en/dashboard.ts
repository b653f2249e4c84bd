import type {dashboardMessages as indonesian} from '../id/dashboard';

export const dashboardMessages: typeof indonesian = {
  title: 'Dashboard',
  revenue: {
    today: 'Revenue today',
    last7Days: 'Last 7 days',
    thisMonth: 'This month',
  },
  comparison: {
    today: 'vs yesterday',
    last7Days: 'vs the week before',
    thisMonth: 'vs last month to date',
    up: 'Up {{percent}}%',
    down: 'Down {{percent}}%',
    none: 'Nothing to compare',
    same: 'No change',
  },
  saleCount: 'Sales',
  itemQty: 'Items sold',
  unpaid: 'Unpaid',
  debtorCount_one: '1 customer',
  debtorCount_other: '{{count}} customers',
  cashTotal: 'Balance',
  cashTotalHint: 'All cash books',
  firstProduct: {
    title: 'Your store is ready',
    message: 'Add what you sell, then ring up your first sale.',
    action: 'Add your first product',
    import: 'Import from a spreadsheet',
  },
  lowStock: {
    title: 'Under minimum stock ({{total}})',
  },
  chart: {
    title: 'Daily revenue',
    empty: 'No sales on these days',
    thousand: 'k',
    million: 'm',
    billion: 'bn',
  },
  topProducts: {
    title: 'Top 5 products',
    empty: 'No products sold in this period',
    sold: '{{quantity}} sold',
  },
  allStores: {
    title: 'All Stores',
    total: 'Total',
    totalIn: 'Total in {{currency}}',
    stores: 'Stores',
    revenue: 'Revenue',
    profit: 'Profit',
    receivables: 'Receivables now',
    cash: 'Cash now',
    current: 'Current',
    open: 'Open {{name}}',
    loading: 'Loading this store’s history',
    offline: 'Connect to the internet to finish loading this store.',
    partial:
      'The totals cover {{loadedCount}} of {{storeCount}} stores so far.',
  },
};
