import {pageQuerySchema} from '@dueback/domain/api/pagination';
import {createTransferSchema} from '@dueback/domain/api/stockChanges';

import {defineRoute, type Route} from '../../http/route';
import {selectTransferPage} from './transferRepository';
import {createTransfer} from './transferService';

export const transferRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/transfers',
    access: 'admin',
    querySchema: pageQuerySchema,
    handle: ({context, query}) => selectTransferPage(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/transfers',
    access: 'admin',
    bodySchema: createTransferSchema,
    successStatus: 201,
    handle: ({context, body}) => createTransfer(context, body),
  }),
];
