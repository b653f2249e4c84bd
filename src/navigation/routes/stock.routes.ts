import type {Position} from '../../models/common.model';
import type {Routes} from '../route-definition';

export type StockParamList = {
  StockCard: {productId: string};
  StockMovementDetail: {movement: Position};
  StockCount: undefined;
  StockTransfer: undefined;
  RestockList: undefined;
};

export const stockRoutes: Routes<StockParamList> = {};
