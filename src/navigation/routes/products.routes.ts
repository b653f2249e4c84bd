import {CopyProductsScreen} from '../../screens/products/copy-products.screen';
import {ProductFormScreen} from '../../screens/products/product-form.screen';
import {ProductListScreen} from '../../screens/products/product-list.screen';
import type {ProductFilter} from '../../services/product-list.service';
import type {Routes} from '../route-definition';

export type ProductsParamList = {
  Products: {filter?: ProductFilter} | undefined;
  /** `name` and `barcode` prefill a new product. */
  ProductForm:
    {productId?: string; name?: string; barcode?: string} | undefined;
  CopyProducts: {productId?: string} | undefined;
};

export const productsRoutes: Routes<ProductsParamList> = {
  Products: {
    getScreen: () => ProductListScreen,
    title: 'products:title',
    permission: 'productList',
  },
  ProductForm: {
    getScreen: () => ProductFormScreen,
    title: 'products:form.newTitle',
    permission: 'owner',
  },
  CopyProducts: {
    getScreen: () => CopyProductsScreen,
    title: 'products:copy.title',
    permission: 'owner',
  },
};
