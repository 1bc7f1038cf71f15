import { searchRoutes } from '@halbeej/core/search/api';
import { serve, type Subject } from '../http/endpoint';
import { listBrands } from './brands';
import { listProducts } from './listing';

export const searchSubject: Subject = {
  endpoints: [
    serve(searchRoutes.products, ({ shop, query }) => listProducts(shop, query)),
    serve(searchRoutes.brands, ({ shop, query }) => listBrands(shop.db, query)),
  ],
};
