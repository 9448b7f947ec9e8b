import type { ChangeCall, CreateCall, Origin } from '../../core/api/call';
import { calls, type CallName, type Calls } from '../../core/api/calls';
import { referencesIn, type Records, type RecordType } from '../../core/api/records';
import type { Problem } from '../../core/api/refusal';
import type { Instant } from '../../core/time/instants';

/** The calls that create or change a care record. */
export type WriteName = {
  [Name in CallName]: Calls[Name] extends { build: unknown } | { apply: unknown } ? Name : never;
}[CallName];

export type Body = Record<string, unknown>;

interface EntryOf<Type extends RecordType> {
  /** Sent as the `Idempotency-Key`. A correction gets a new one. */
  id: string;
  /** Its key on disk, which also sorts the queue. */
  place: string;
  /** Shared by entries that were saved together. */
  lot: string;
  call: WriteName;
  body: Body;
  type: Type;
  /** The record as it should be once the server has the entry. */
  record: Records[Type];
  /** The fields that a change sets; null for a creation. */
  change: Partial<Records[Type]> | null;
  /** Whom it is about, by name, since a refusal often means that the author may no longer look them up. */
  patients: { name: string; room: string }[];
  enteredAt: Instant;
  /** The correction that the device's clock had at the time. */
  clockOffset: number;
  refusal: Problem | null;
}

export type Entry = { [Type in RecordType]: EntryOf<Type> }[RecordType];

export type Draft = Pick<Entry, 'call' | 'body' | 'type' | 'record' | 'change'>;

export const writeCall = (name: WriteName): CreateCall | ChangeCall => calls[name] as CreateCall | ChangeCall;

/** Runs the rules that the server will run, and throws what they throw. */
export function draft(
  name: WriteName,
  input: unknown,
  subject: (type: RecordType) => Records[RecordType],
  origin: Origin,
): Draft {
  const call = writeCall(name);
  const body = call.body.parse(input) as Body;
  if ('creates' in call)
    return { call: name, body, type: call.creates, record: call.build(body, origin), change: null };
  const current = subject(call.subject);
  const change = call.apply(body, current, origin);
  return { call: name, body, type: call.subject, record: { ...current, ...change } as Draft['record'], change };
}

export const dependenciesOf = ({ body, record }: Entry): string[] => [
  record.id,
  ...referencesIn(body).map(({ id }) => id),
];

export interface Queue {
  /** To be sent, in this order. */
  waiting: Entry[];
  refused: Entry[];
  /** Entries about a record whose creation was refused. */
  held: Entry[];
}

/** Only a creation holds others back: a refused edit of a patient must not stop that patient's readings. */
export function sortOut(entries: Iterable<Entry>): Queue {
  const queue: Queue = { waiting: [], refused: [], held: [] };
  const missing = new Set<string>();
  for (const entry of entries) {
    const isHeld = missing.size > 0 && dependenciesOf(entry).some((id) => missing.has(id));
    queue[entry.refusal ? 'refused' : isHeld ? 'held' : 'waiting'].push(entry);
    if ((entry.refusal || isHeld) && !entry.change) missing.add(entry.record.id);
  }
  return queue;
}

/** The held entries that could never be sent without this one. */
export const dependentsOf = (entry: Entry, { held }: Queue): Entry[] => sortOut([entry, ...held]).held;
