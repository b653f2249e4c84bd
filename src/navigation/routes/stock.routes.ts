import type {Position} from '../../models/common.model';
import {RestockListScreen} from '../../screens/stock/restock-list.screen';
import {StockCardScreen} from '../../screens/stock/stock-card.screen';
import {StockCountReviewScreen} from '../../screens/stock/stock-count-review.screen';
import {StockCountScreen} from '../../screens/stock/stock-count.screen';
import {StockHistoryScreen} from '../../screens/stock/stock-history.screen';
import {StockMovementScreen} from '../../screens/stock/stock-movement.screen';
import {StockTransferScreen} from '../../screens/stock/stock-transfer.screen';
import type {Routes} from '../route-definition';

export type StockParamList = {
  StockCard: {productId: string};
  StockMovementDetail: {movement: Position};
  StockHistory: undefined;
  StockCount: undefined;
  StockCountReview: undefined;
  StockTransfer: {productId?: string} | undefined;
  RestockList: undefined;
};

export const stockRoutes: Routes<StockParamList> = {
  StockCard: {getScreen: () => StockCardScreen, title: 'stock:card.title'},
  StockMovementDetail: {
    getScreen: () => StockMovementScreen,
    title: 'stock:movement.title',
  },
  RestockList: {
    getScreen: () => RestockListScreen,
    title: 'stock:restock.title',
    permission: 'owner',
    drawer: {group: 'stock', icon: 'list-outline'},
  },
  StockCount: {
    getScreen: () => StockCountScreen,
    title: 'stock:count.title',
    permission: 'stockAdjustments',
    drawer: {group: 'stock', icon: 'clipboard-outline'},
  },
  StockCountReview: {
    getScreen: () => StockCountReviewScreen,
    title: 'stock:review.title',
    permission: 'stockAdjustments',
  },
  StockHistory: {
    getScreen: () => StockHistoryScreen,
    title: 'stock:history.title',
    permission: 'stockAdjustments',
    drawer: {group: 'stock', icon: 'options-outline'},
  },
  StockTransfer: {
    getScreen: () => StockTransferScreen,
    title: 'stock:transfer.title',
    permission: 'owner',
    drawer: {
      group: 'stock',
      icon: 'swap-horizontal-outline',
      isVisible: ({storeCount}) => storeCount > 1,
    },
  },
};
