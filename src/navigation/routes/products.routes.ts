import type {Routes} from '../route-definition';

export type ProductsParamList = {
  Products: undefined;
  ProductForm: {productId?: string} | undefined;
};

export const productsRoutes: Routes<ProductsParamList> = {};
