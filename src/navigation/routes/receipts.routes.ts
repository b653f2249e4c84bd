import type {Position} from '../../models/common.model';
import type {Routes} from '../route-definition';

export type ReceiptsParamList = {
  Receipt: {sale: Position; isNewSale?: boolean};
};

export const receiptsRoutes: Routes<ReceiptsParamList> = {};
