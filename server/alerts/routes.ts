import { calls } from '../../core/api/calls';
import { newestFirst } from '../http/paging';
import { onRequest, type Route } from '../http/route';

const pages = newestFirst('createdAt', 200);

export const alertRoutes: Route[] = [
  onRequest(calls.listAlerts, async ({ gate, query: { status, patientId, after } }) => {
    const alerts = await gate.list('alert', (all) => {
      let query = patientId ? all.where('patientId', '=', patientId) : all;
      if (status) query = query.where('status', 'in', status === 'unresolved' ? ['open', 'acknowledged'] : [status]);
      return pages.select(query, after);
    });
    return pages.pageOf(alerts);
  }),
];
