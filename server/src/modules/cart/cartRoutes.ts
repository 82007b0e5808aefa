import type {Route} from '../../http/route';

export const cartRoutes: Route[] = [];
