import type {Route} from '../../http/route';

export const downtimeRoutes: Route[] = [];
