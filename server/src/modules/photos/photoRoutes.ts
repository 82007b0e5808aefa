import type {Route} from '../../http/route';

export const photoRoutes: Route[] = [];
