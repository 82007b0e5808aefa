import {locationQuerySchema} from '@dueback/domain/api/orders';
import {
  alternativesQuerySchema,
  calendarCellQuerySchema,
  calendarQuerySchema,
  shortageFixQuerySchema,
  shortageListQuerySchema,
  substitutionSchema,
} from '@dueback/domain/api/planning';

import {defineRoute, type Route} from '../../http/route';
import {listAlternatives} from './alternativesService';
import {getCalendarCell, listCalendarRows} from './calendarService';
import {getShortageFixes, substituteOrderUnits} from './shortageFixService';
import {listShortOrders} from './shortageService';
import {getToday} from './todayService';

export const planningRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/today',
    access: 'staff',
    querySchema: locationQuerySchema,
    handle: ({context, query}) => getToday(context, query.locationId),
  }),
  defineRoute({
    method: 'get',
    path: '/shortages',
    access: 'staff',
    querySchema: shortageListQuerySchema,
    handle: ({context, query}) => listShortOrders(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/orders/:id/shortage-fixes',
    access: 'staff',
    querySchema: shortageFixQuerySchema,
    handle: ({context, id, query}) =>
      getShortageFixes(context, id, query.itemId),
  }),
  defineRoute({
    method: 'post',
    path: '/orders/:id/substitutions',
    access: 'staff',
    bodySchema: substitutionSchema,
    handle: ({context, id, body}) => substituteOrderUnits(context, id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/availability/alternatives',
    access: 'staff',
    querySchema: alternativesQuerySchema,
    handle: ({context, query}) => listAlternatives(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/calendar',
    access: 'staff',
    querySchema: calendarQuerySchema,
    handle: ({context, query}) => listCalendarRows(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/calendar/cell',
    access: 'staff',
    querySchema: calendarCellQuerySchema,
    handle: ({context, query}) => getCalendarCell(context, query),
  }),
];
