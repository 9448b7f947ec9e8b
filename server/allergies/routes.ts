import { calls } from '../../core/api/calls';
import { onList } from '../http/recordRoutes';
import type { Route } from '../http/route';

export const allergyRoutes: Route[] = [onList(calls.listAllergies, (query) => query.where('removedAt', 'is', null))];
