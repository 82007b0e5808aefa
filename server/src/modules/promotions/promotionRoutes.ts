import type {Route} from '../../http/route';

export const promotionRoutes: Route[] = [];
