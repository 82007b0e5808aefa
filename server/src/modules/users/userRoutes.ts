import type {Route} from '../../http/route';

export const userRoutes: Route[] = [];
