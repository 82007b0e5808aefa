import type {Route} from '../../http/route';

export const apiKeyRoutes: Route[] = [];
