import { calls } from '../../core/api/calls';
import type { CareEvent } from '../../core/events/schema';
import { before, DAY } from '../../core/time/instants';
import type { Gate } from '../access/gate';
import { onChange, onCreate, onList, type RecordContext } from '../http/recordRoutes';
import type { Route } from '../http/route';
import { announceNewScope } from '../realtime/scope';

const PAST_DAYS_LISTED = 90;

async function hiddenPatients(event: CareEvent, gate: Gate): Promise<string[]> {
  const seen = (await gate.view('event', event))?.patientIds ?? [];
  return event.patientIds.filter((id) => !seen.includes(id));
}

/** Whoever can no longer see the event gets no word of it, so their apps are told to fetch again. */
async function refreshFormerViewers(event: CareEvent, previous: CareEvent, { write }: RecordContext): Promise<void> {
  if (String(event.patientIds) !== String(previous.patientIds)) announceNewScope(write, event.facilityId);
}

export const eventRoutes: Route[] = [
  onList(calls.listEvents, (query, now) =>
    query
      .where('removedAt', 'is', null)
      .where((row) => row.or([row('repeat', '!=', 'none'), row('end', '>', before(now, PAST_DAYS_LISTED * DAY))])),
  ),

  onCreate(calls.addEvent),

  onChange(calls.editEvent, {
    async before(fields, event, { gate }) {
      return { ...fields, patientIds: fields.patientIds?.concat(await hiddenPatients(event, gate)) };
    },
    after: refreshFormerViewers,
  }),

  onChange(calls.removeEvent, {
    async before(fields, event, { gate }) {
      const patientIds = await hiddenPatients(event, gate);
      return patientIds.length ? { patientIds } : fields;
    },
    after: refreshFormerViewers,
  }),
];
