import type { Route } from '../http/route';

export const insightRoutes: Route[] = [];
