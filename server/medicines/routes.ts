import { calls } from '../../core/api/calls';
import * as field from '../../core/api/fields';
import { Refusal } from '../../core/api/refusal';
import type { DoseLog } from '../../core/medicines/calls';
import { listDoses, type Dose } from '../../core/medicines/doses';
import { after, before, DAY, elapsed, isWithin, type Period } from '../../core/time/instants';
import type { Selection } from '../access/gate';
import { onRequest, type Route } from '../http/route';
import { markRoutes } from './marks';
import { orderRoutes } from './orders';
import { marksBetween, ordersOf } from './queries';

const MAX_DAYS = 366;
/** A page holds whole days, as many as give about this many doses. */
const DOSES_PER_PAGE = 10_000;
const LONGEST_ZONE_SHIFT = 2 * DAY;

const logOf = ({ order, dueAt, status, mark }: Dose): DoseLog => ({
  id: mark?.id ?? null,
  patientId: order.patientId,
  medicationId: order.id,
  dueAt,
  status,
  byStaff: mark?.byStaff ?? null,
  at: mark?.at ?? null,
});

/** Leaves out the orders that ended well before the period, which pile up over the years, unless one has a mark in it. */
function withDosesIn(
  facilityId: string,
  { from, to }: Period,
): (all: Selection<'medication'>) => Selection<'medication'> {
  const lastEnded = before(from, LONGEST_ZONE_SHIFT).slice(0, 10);
  return (all) =>
    all.where((order) =>
      order.or([
        order.and([
          order('stoppedAt', 'is', null).or('stoppedAt', '>=', from),
          order('endDate', 'is', null).or('endDate', '>=', lastEnded),
        ]),
        order(
          'id',
          'in',
          order
            .selectFrom('patient')
            .innerJoin('doseMark', 'doseMark.patientId', 'patient.id')
            .select('doseMark.medicationId')
            .where('patient.facilityId', '=', facilityId)
            .where('doseMark.dueAt', '>=', from)
            .where('doseMark.dueAt', '<', to),
        ),
      ]),
    );
}

export const medicineRoutes: Route[] = [
  ...orderRoutes,
  ...markRoutes,

  onRequest(calls.listDoses, async ({ actor, gate, db, now, query }) => {
    const { patientId } = query;
    if (elapsed(query.from, query.to) > MAX_DAYS * DAY) {
      throw new Refusal('period_too_long', { field: 'to', values: { days: MAX_DAYS } });
    }
    const from = query.after ? field.instant.safeParse(query.after).data : query.from;
    if (!from || (query.after && !isWithin(from, query))) throw new Refusal('invalid', { field: 'after' });

    const patients = patientId ? [gate.linked('patient', patientId)] : await gate.list('patient');
    const orders = patientId
      ? await ordersOf(db, patientId)
      : await gate.list('medication', withDosesIn(actor.facility.id, { from, to: query.to }));
    const dosesADay = orders.reduce(
      (sum, { times, stoppedAt }) => sum + (stoppedAt && stoppedAt < from ? 0 : times.length),
      1,
    );
    const pageEnd = after(from, Math.ceil(DOSES_PER_PAGE / dosesADay) * DAY);
    const to = pageEnd < query.to ? pageEnd : query.to;
    const marks = patientId
      ? await marksBetween(db, patientId, from, to)
      : await gate.list('doseMark', (all) => all.where('dueAt', '>=', from).where('dueAt', '<', to));

    const doses = listDoses({ patients, orders, marks }, { from, to }, actor.facility, now);
    return { items: doses.map(logOf), next: to < query.to ? to : null };
  }),
];
