import type {Route} from '../../http/route';

export const storefrontRoutes: Route[] = [];
