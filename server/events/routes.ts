import { calls } from '../../core/api/calls';
import { onList } from '../http/recordRoutes';
import type { Route } from '../http/route';

export const eventRoutes: Route[] = [onList(calls.listEvents)];
