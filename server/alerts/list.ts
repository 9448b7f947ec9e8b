import { byNewest } from '../../core/alerts/lifecycle';
import type { alertCalls } from '../../core/alerts/calls';
import type { Alert, AlertStatus } from '../../core/alerts/schema';
import type { Page } from '../../core/api/call';
import { before, DAY, type Instant } from '../../core/time/instants';
import type { Gate, Selection } from '../access/gate';
import { boundOf, newestFirst } from '../http/paging';
import type { Context } from '../http/route';

type Request = Context<typeof alertCalls.listAlerts>;

const PAGE_SIZE = 200;
const UNRESOLVED: AlertStatus[] = ['open', 'acknowledged'];
/** No index finds the alerts that a caretaker was sent about other people's patients. */
const OTHERS_LISTED_FOR = 30 * DAY;
const pages = newestFirst('createdAt', PAGE_SIZE);

/** Without the gate's narrowing, which would make SQLite read the whole facility's. The gate still judges each. */
export const alertsWithIds = (gate: Gate, ids: string[]): Promise<Alert[]> =>
  gate.list('alert', (all) => all.clearWhere().where('id', 'in', ids));

// Named as an exclusion, the status no longer draws SQLite from the patient's index to the facility's.
const resolvedOf = (all: Selection<'alert'>, patientIds: string[]): Selection<'alert'> =>
  all.where('patientId', 'in', patientIds).where('status', 'not in', UNRESOLVED);

/** Once one patient alone fills the page, nothing older need be sorted. */
async function idsOfPage({ db, query }: Request, patientIds: string[]): Promise<string[]> {
  let since = '';
  const pageOf = (ids: string[]) =>
    pages
      .select(resolvedOf(db.selectFrom('alert').selectAll(), ids), boundOf(query.after))
      .where('createdAt', '>=', since)
      .clearSelect();
  for (const id of patientIds) {
    const beyond = await pageOf([id]).select('createdAt').limit(1).offset(PAGE_SIZE).executeTakeFirst();
    since = beyond?.createdAt ?? since;
  }
  return (await pageOf(patientIds).select('id').execute()).map(({ id }) => id);
}

async function resolved(request: Request): Promise<Alert[]> {
  const { actor, gate, db, now, query } = request;
  const pageFrom = (refine: (all: Selection<'alert'>) => Selection<'alert'>): Promise<Alert[]> =>
    gate.list('alert', (all) => pages.select(refine(all), boundOf(query.after)), { archivedToo: true });
  const archived = db
    .selectFrom('patient')
    .select('id')
    .where('facilityId', '=', actor.facility.id)
    .where('archived', '=', true);
  const ofFacility = (since: Instant): Promise<Alert[]> =>
    pageFrom((all) =>
      all.where('status', '=', 'resolved').where('createdAt', '>=', since).where('patientId', 'not in', archived),
    );

  const { patientId } = query;
  if (patientId) return pageFrom((all) => resolvedOf(all, [patientId]));
  if (actor.kind === 'station' || actor.staff.role === 'admin') return ofFacility('');
  const recent = await ofFacility(before(now, OTHERS_LISTED_FOR));
  if (recent.length > PAGE_SIZE) return recent;
  const own = (await gate.list('patient')).map(({ id }) => id);
  const ids = own.length > 0 ? await idsOfPage(request, own) : [];
  return ids.length > 0 ? [...recent, ...(await alertsWithIds(gate, ids))] : recent;
}

/** Each query is shaped to follow an index in order, so that years of resolved alerts are neither sorted nor read. */
export async function listAlerts(request: Request): Promise<Page<Alert>> {
  const { status, patientId, after } = request.query;
  const statuses = UNRESOLVED.filter((each) => !status || status === 'unresolved' || status === each);
  // An entry that arrives after archiving can still raise an alert, which must be seen.
  const unresolved = (all: Selection<'alert'>): Selection<'alert'> =>
    pages
      .select(patientId ? all.where('patientId', '=', patientId) : all, boundOf(after))
      .where('status', 'in', statuses);
  const found = [
    ...(statuses.length > 0 ? await request.gate.list('alert', unresolved) : []),
    ...(!status || status === 'resolved' ? await resolved(request) : []),
  ];
  return pages.pageOf([...new Map(found.map((alert) => [alert.id, alert])).values()].sort(byNewest));
}
