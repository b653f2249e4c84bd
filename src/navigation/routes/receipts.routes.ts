import type {Position} from '../../models/common.model';
import type {Sale} from '../../models/sale.model';
import {ReceiptScreen} from '../../screens/receipts/receipt.screen';
import type {TakenPayment} from '../../services/receipts/statement.service';
import type {Routes} from '../route-definition';

export type ReceiptsParamList = {
  Receipt: {
    /** A new sale is passed whole, so that its receipt waits for no read. */
    sale: Position | Sale;
    isNewSale?: boolean;
    payment?: TakenPayment;
  };
};

export const receiptsRoutes: Routes<ReceiptsParamList> = {
  Receipt: {getScreen: () => ReceiptScreen, title: 'receipts:title'},
};
