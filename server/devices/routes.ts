import { calls } from '../../core/api/calls';
import { onList } from '../http/recordRoutes';
import type { Route } from '../http/route';

export const deviceRoutes: Route[] = [onList(calls.listDevices, (query) => query.where('unpairedAt', 'is', null))];
