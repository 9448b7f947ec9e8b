import { z } from 'zod';
import { defineChange, defineCreate, defineList } from '../api/call';
import * as field from '../api/fields';
import { Refusal } from '../api/refusal';
import { DAY, elapsed } from '../time/instants';
import { EVENT_TYPES, REPEATS, type CareEvent } from './schema';

const MAX_EVENT_DAYS = 31;

const details = z.object({
  type: z.enum(EVENT_TYPES),
  title: field.name,
  start: field.instant,
  end: field.instant,
  repeat: z.enum(REPEATS),
  patientIds: z
    .array(field.id)
    .max(field.MAX_BATCH)
    .overwrite((ids) => [...new Set(ids)]),
});

function refuseImpossibleSpan({ start, end }: Pick<CareEvent, 'start' | 'end'>): void {
  if (end < start) throw new Refusal('ends_before_start', { field: 'end' });
  if (elapsed(start, end) > MAX_EVENT_DAYS * DAY) {
    throw new Refusal('event_too_long', { field: 'end', values: { days: MAX_EVENT_DAYS } });
  }
}

export const eventCalls = {
  listEvents: defineList('event', '/events', "The events of the caller's patients, and those of the whole facility"),
  addEvent: defineCreate({
    creates: 'event',
    path: '/events',
    summary: 'Add an event',
    body: details.extend({ id: field.id }),
    build(input, { facility }) {
      refuseImpossibleSpan(input);
      return { ...input, facilityId: facility.id, removedAt: null };
    },
  }),
  editEvent: defineChange({
    subject: 'event',
    method: 'PATCH',
    path: '/events/:id',
    summary: 'Change an event and all its repeats. Patients whom the caller cannot see stay on it',
    body: details.partial(),
    apply(fields, current) {
      refuseImpossibleSpan({ ...current, ...fields });
      return fields;
    },
  }),
  removeEvent: defineChange({
    subject: 'event',
    method: 'DELETE',
    path: '/events/:id',
    summary: 'Delete an event. It goes on for any patients whom the caller cannot see',
    body: field.noBody,
    apply: (_, { removedAt }, { at }) => ({ removedAt: removedAt ?? at }),
  }),
};
