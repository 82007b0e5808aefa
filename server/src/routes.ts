import type {Route} from './http/route';
import {agreementRoutes} from './modules/agreements/agreementRoutes';
import {apiKeyRoutes} from './modules/apiKeys/apiKeyRoutes';
import {authRoutes} from './modules/auth/authRoutes';
import {businessRoutes} from './modules/businesses/businessRoutes';
import {cartRoutes} from './modules/cart/cartRoutes';
import {cashDrawerRoutes} from './modules/cashDrawer/cashDrawerRoutes';
import {categoryRoutes} from './modules/categories/categoryRoutes';
import {customerRoutes} from './modules/customers/customerRoutes';
import {downtimeRoutes} from './modules/downtimes/downtimeRoutes';
import {exportRoutes} from './modules/exports/exportRoutes';
import {healthRoutes} from './modules/health/healthRoutes';
import {importRoutes} from './modules/imports/importRoutes';
import {invitationRoutes} from './modules/invitations/invitationRoutes';
import {itemRoutes} from './modules/items/itemRoutes';
import {locationRoutes} from './modules/locations/locationRoutes';
import {merchantAccountRoutes} from './modules/merchantAccount/merchantAccountRoutes';
import {orderEventRoutes} from './modules/orderEvents/orderEventRoutes';
import {balanceRoutes} from './modules/orders/balanceRoutes';
import {lifecycleRoutes} from './modules/orders/lifecycleRoutes';
import {orderRoutes} from './modules/orders/orderRoutes';
import {passwordRoutes} from './modules/passwords/passwordRoutes';
import {paymentRoutes} from './modules/payments/paymentRoutes';
import {photoRoutes} from './modules/photos/photoRoutes';
import {planningRoutes} from './modules/planning/planningRoutes';
import {promotionRoutes} from './modules/promotions/promotionRoutes';
import {readerRoutes} from './modules/readers/readerRoutes';
import {receiptRoutes} from './modules/receipts/receiptRoutes';
import {reportRoutes} from './modules/reports/reportRoutes';
import {stockRoutes} from './modules/stock/stockRoutes';
import {storefrontRoutes} from './modules/storefront/storefrontRoutes';
import {transferRoutes} from './modules/transfers/transferRoutes';
import {userRoutes} from './modules/users/userRoutes';

/** Matched in order, so a fixed path precedes an `:id` path with the same prefix. */
export const ROUTES: Route[] = [
  ...agreementRoutes,
  ...apiKeyRoutes,
  ...authRoutes,
  ...balanceRoutes,
  ...businessRoutes,
  ...cartRoutes,
  ...cashDrawerRoutes,
  ...categoryRoutes,
  ...customerRoutes,
  ...downtimeRoutes,
  ...exportRoutes,
  ...healthRoutes,
  ...importRoutes,
  ...invitationRoutes,
  ...itemRoutes,
  ...lifecycleRoutes,
  ...locationRoutes,
  ...merchantAccountRoutes,
  ...orderEventRoutes,
  ...orderRoutes,
  ...passwordRoutes,
  ...paymentRoutes,
  ...photoRoutes,
  ...planningRoutes,
  ...promotionRoutes,
  ...readerRoutes,
  ...receiptRoutes,
  ...reportRoutes,
  ...stockRoutes,
  ...storefrontRoutes,
  ...transferRoutes,
  ...userRoutes,
];
