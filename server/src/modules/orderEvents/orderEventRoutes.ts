import type {Route} from '../../http/route';

export const orderEventRoutes: Route[] = [];
