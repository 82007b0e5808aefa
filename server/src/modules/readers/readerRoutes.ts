import {getNotificationPath} from '@dueback/domain/api/merchantAccount';
import {locationQuerySchema} from '@dueback/domain/api/orders';
import {pairReaderSchema, testReaderSchema} from '@dueback/domain/api/readers';

import {defineRoute, type Route} from '../../http/route';
import {notificationBatchSchema} from '../../terminal/nexoNotifications';
import {receiveNotifications} from './notificationService';
import {getReaderStatus, pairReader, testReader} from './readerService';

export const readerRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/readers/status',
    access: 'staff',
    querySchema: locationQuerySchema,
    handle: ({context, query}) => getReaderStatus(context, query.locationId),
  }),
  defineRoute({
    method: 'post',
    path: '/readers/test',
    access: 'staff',
    bodySchema: testReaderSchema,
    handle: ({context, body}) => testReader(context, body.readerId),
  }),
  defineRoute({
    method: 'put',
    path: '/locations/:id/reader',
    access: 'staff',
    bodySchema: pairReaderSchema,
    handle: ({context, id, body}) => pairReader(context, id, body),
  }),
  defineRoute({
    method: 'post',
    path: getNotificationPath(':id'),
    access: 'public',
    bodySchema: notificationBatchSchema,
    handle: ({context, id, body}) => receiveNotifications(context, id, body),
  }),
];
