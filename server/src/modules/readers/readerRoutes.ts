import type {Route} from '../../http/route';

export const readerRoutes: Route[] = [];
