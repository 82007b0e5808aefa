import {ACCOUNT_CASES} from './accountCases';
import {CATALOGUE_CASES} from './catalogueCases';
import {COUNTER_CASES} from './counterCases';
import {ORDER_CASES} from './orderCases';
import {PAYMENT_CASES} from './paymentCases';
import {PROMOTION_CASES} from './promotionCases';
import {REPORT_CASES} from './reportCases';
import {SPREADSHEET_CASES} from './spreadsheetCases';
import {STOCK_CASES} from './stockCases';
import {STOREFRONT_CASES} from './storefrontCases';

/**
 * One valid request for each route, keyed by method and path.
 *
 * - `access`: who may call it. Stated here, so that a wrong route declaration fails.
 * - `params`, `query`, `body`, `form`: the input. `$name.path` refers to a scenario's resource.
 * - `permission`: a flag without which staff are refused.
 * - `idsWithout404`: fields, such as list filters, in which an unknown id is not a 404.
 * - `expectedStatus`: the answer to the permitted caller, where that is not a success.
 */
export const ROUTE_CASES = Object.entries({
  ...ACCOUNT_CASES,
  ...CATALOGUE_CASES,
  ...COUNTER_CASES,
  ...ORDER_CASES,
  ...PAYMENT_CASES,
  ...PROMOTION_CASES,
  ...REPORT_CASES,
  ...SPREADSHEET_CASES,
  ...STOCK_CASES,
  ...STOREFRONT_CASES,
}).map(
  ([
    route,
    {access, permission, idsWithout404 = [], expectedStatus, ...input},
  ]) => ({
    route,
    access,
    permission,
    idsWithout404,
    expectedStatus,
    input,
  }),
);
