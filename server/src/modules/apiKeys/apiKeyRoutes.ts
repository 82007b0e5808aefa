import {createApiKeySchema} from '@dueback/domain/api/apiKeys';
import {pageQuerySchema} from '@dueback/domain/api/pagination';

import {defineRoute, type Route} from '../../http/route';
import {selectApiKeyPage} from './apiKeyRepository';
import {createApiKey, revokeApiKey} from './apiKeyService';

export const apiKeyRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/api-keys',
    access: 'admin',
    querySchema: pageQuerySchema,
    handle: ({context, query}) => selectApiKeyPage(context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/api-keys',
    access: 'admin',
    bodySchema: createApiKeySchema,
    successStatus: 201,
    handle: ({context, body}) => createApiKey(context, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/api-keys/:id',
    access: 'admin',
    handle: ({context, id}) => revokeApiKey(context, id),
  }),
];
