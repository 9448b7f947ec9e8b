import { calls } from '../../core/api/calls';
import { onList } from '../http/recordRoutes';
import type { Route } from '../http/route';

export const medicineRoutes: Route[] = [onList(calls.listMedications)];
