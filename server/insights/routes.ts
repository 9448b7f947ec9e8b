import { calls } from '../../core/api/calls';
import { assess } from '../../core/insights/assess';
import { INSIGHT_DAYS } from '../../core/insights/observations';
import { describeInsight } from '../../core/insights/wording';
import { wordingFor } from '../../core/languages/wording';
import { before, DAY } from '../../core/time/instants';
import { onCreate, wholeList } from '../http/recordRoutes';
import { onRequest, type Route } from '../http/route';
import { loadChart } from '../patients/chart';
import { loadPeriodRecords, ordersSince } from './queries';

export const insightRoutes: Route[] = [
  onRequest(calls.listInsights, async ({ subject: patient, actor: { facility }, language, db, now }) => {
    const chart = await loadChart(db, patient, now);
    const medications = await ordersSince(db, patient.id, before(now, INSIGHT_DAYS * DAY));
    const wording = wordingFor(language, facility);
    const { open } = assess({ patient, chart, medications, facility, now });
    return wholeList(open.map((insight) => describeInsight(insight, wording)));
  }),

  onCreate(calls.markInsight),

  onRequest(calls.getReportRecords, ({ subject, actor, query, db }) =>
    loadPeriodRecords(db, subject.id, query, actor.facility.timeZone),
  ),
];
