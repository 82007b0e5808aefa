import type {Route} from '../../http/route';

export const agreementRoutes: Route[] = [];
