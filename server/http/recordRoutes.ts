import type { z } from 'zod';
import type { ChangeCall, CreateCall, ListCall, Origin, Page } from '../../core/api/call';
import type { Records, RecordType } from '../../core/api/records';
import { Refusal } from '../../core/api/refusal';
import type { Instant } from '../../core/time/instants';
import type { StaffActor } from '../access/actors';
import type { Gate, Selection } from '../access/gate';
import { findRecord } from '../database/queries';
import type { Database } from '../database/schema';
import type { Write } from '../writes/write';
import { onRequest, onWrite, type Route } from './route';

/** What the hooks of a create or change get. Both are calls for staff. */
export interface RecordContext<Body = unknown> {
  actor: StaffActor;
  body: Body;
  gate: Gate;
  write: Write;
  origin: Origin;
  db: Database;
  now: Instant;
}

interface CreateHooks<Type extends RecordType, Body> {
  /** May refuse, or give the record with what only the server knows. */
  before?: (record: Records[Type], context: RecordContext<Body>) => Promise<Records[Type]>;
  after?: (record: Records[Type], context: RecordContext<Body>) => Promise<void>;
}

export const idTaken = (): Refusal => new Refusal('id_taken', { status: 409, field: 'id' });

export function onCreate<Type extends RecordType, Body extends z.ZodType<{ id: string }>>(
  call: CreateCall<Type, Body>,
  { before, after }: CreateHooks<Type, z.output<Body>> = {},
): Route {
  return onWrite<CreateCall>(call, async (request) => {
    const context = request as RecordContext<z.output<Body>>;
    const { body, gate, write, origin, db } = context;
    let record = await findRecord(db, call.creates, body.id);
    if (!record) {
      const built = call.build(body, origin);
      record = before ? await before(built, context) : built;
      await write.insert(call.creates, [record]);
      if (after) record = await after(record, context).then(() => findRecord(db, call.creates, body.id));
    }
    const view = record && (await gate.view(call.creates, record));
    if (!view) throw idTaken();
    return view;
  });
}

interface ChangeHooks<Type extends RecordType, Body> {
  /** May refuse, or give other fields to store. */
  before?: (
    fields: Partial<Records[Type]>,
    current: Records[Type],
    context: RecordContext<Body>,
  ) => Promise<Partial<Records[Type]>>;
  /** Runs only when something changed. */
  after?: (updated: Records[Type], previous: Records[Type], context: RecordContext<Body>) => Promise<void>;
}

export function onChange<Type extends RecordType, Body extends z.ZodType>(
  call: ChangeCall<Type, Body>,
  { before, after }: ChangeHooks<Type, z.output<Body>> = {},
): Route {
  return onWrite<ChangeCall>(call, async (request) => {
    const context = request as RecordContext<z.output<Body>>;
    const { body, gate, write, origin, db } = context;
    const current = request.subject as Records[Type];
    const fields = call.apply(body, current, origin);
    let record = await write.update(call.subject, current, before ? await before(fields, current, context) : fields);
    if (after && record !== current) {
      await after(record, current, context);
      record = (await findRecord(db, call.subject, record.id)) ?? record;
    }
    return (await gate.view(call.subject, record)) as Records[Type];
  });
}

export const wholeList = <Item>(items: Item[]): Page<Item> => ({ items, next: null });

export const onList = <Type extends RecordType>(
  call: ListCall<Type>,
  refine: (query: Selection<Type>, now: Instant) => Selection<Type> = (query) => query,
): Route =>
  onRequest<ListCall>(call, async ({ gate, now }) =>
    wholeList(await gate.list(call.lists, (query) => refine(query, now))),
  );
