import type {Route} from '../../http/route';

export const passwordRoutes: Route[] = [];
