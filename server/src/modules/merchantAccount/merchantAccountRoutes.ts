import {merchantAccountSchema} from '@dueback/domain/api/merchantAccount';

import {defineRoute, type Route} from '../../http/route';
import {
  connectMerchantAccount,
  getMerchantAccountStatus,
} from './merchantAccountService';

export const merchantAccountRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/merchant-account',
    access: 'admin',
    handle: ({context}) => getMerchantAccountStatus(context),
  }),
  defineRoute({
    method: 'put',
    path: '/merchant-account',
    access: 'admin',
    bodySchema: merchantAccountSchema,
    handle: ({context, body}) => connectMerchantAccount(context, body),
  }),
];
