import type {Route} from './http/route';
import {authRoutes} from './modules/auth/authRoutes';
import {businessRoutes} from './modules/businesses/businessRoutes';
import {categoryRoutes} from './modules/categories/categoryRoutes';
import {customerRoutes} from './modules/customers/customerRoutes';
import {healthRoutes} from './modules/health/healthRoutes';
import {itemRoutes} from './modules/items/itemRoutes';
import {locationRoutes} from './modules/locations/locationRoutes';
import {merchantAccountRoutes} from './modules/merchantAccount/merchantAccountRoutes';
import {balanceRoutes} from './modules/orders/balanceRoutes';
import {lifecycleRoutes} from './modules/orders/lifecycleRoutes';
import {orderRoutes} from './modules/orders/orderRoutes';
import {paymentRoutes} from './modules/payments/paymentRoutes';
import {stockRoutes} from './modules/stock/stockRoutes';

/** Matched in order, so a fixed path precedes an `:id` path with the same prefix. */
export const ROUTES: Route[] = [
  ...authRoutes,
  ...balanceRoutes,
  ...businessRoutes,
  ...categoryRoutes,
  ...customerRoutes,
  ...healthRoutes,
  ...itemRoutes,
  ...lifecycleRoutes,
  ...locationRoutes,
  ...merchantAccountRoutes,
  ...orderRoutes,
  ...paymentRoutes,
  ...stockRoutes,
];
