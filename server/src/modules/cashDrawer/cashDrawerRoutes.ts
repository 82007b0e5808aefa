import type {Route} from '../../http/route';

export const cashDrawerRoutes: Route[] = [];
