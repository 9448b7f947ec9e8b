import type { FastifyRequest } from 'fastify';
import type { AnswerOf, BodyOf, Call, Origin, QueryOf, SubjectOf } from '../../core/api/call';
import { referencesIn } from '../../core/api/records';
import type { Instant } from '../../core/time/instants';
import { actorIdOf, type Actor, type ActorFor, type StaffActor, type Viewer } from '../access/actors';
import { Gate, notFound } from '../access/gate';
import { isFacilityWide } from '../access/visibility';
import { claimKey, findRecord } from '../database/queries';
import type { Database } from '../database/schema';
import type { Services } from '../services';
import type { Write } from '../writes/write';
import type { Reader } from './reader';

/** A request whose caller was admitted and whose input passed the call's schemas. */
export interface Admitted extends Reader {
  actor: Actor | undefined;
  id: string | undefined;
  body: unknown;
  query: unknown;
  idempotencyKey: string | undefined;
  enteredAt: Instant | undefined;
  request: FastifyRequest;
}

export const bearerOf = (request: FastifyRequest): string | undefined =>
  /^bearer +(\S+)/i.exec(request.headers.authorization ?? '')?.[1];

export interface Route {
  call: Call;
  handle: (request: Admitted, services: Services) => Promise<unknown>;
}

type ForViewer<C extends Call, Value> = ActorFor[C['access']] extends Viewer ? Value : undefined;

/** `subject` and every record that the body or query names in a `REFERENCES` field have passed the gate. */
export interface Context<C extends Call> extends Pick<Admitted, 'language' | 't' | 'request'> {
  actor: ActorFor[C['access']];
  body: BodyOf<C>;
  query: QueryOf<C>;
  subject: SubjectOf<C>;
  gate: ForViewer<C, Gate>;
  db: Database;
  now: Instant;
}

export interface WriteContext<C extends Call> extends Context<C> {
  write: Write;
  origin: ActorFor[C['access']] extends StaffActor ? Origin : Origin | undefined;
}

async function passGate(
  call: Call,
  admitted: Admitted,
  db: Database,
  write?: Write,
): Promise<{ gate?: Gate; subject?: unknown }> {
  const { actor, id, body, query } = admitted;
  const references = [...referencesIn(body), ...referencesIn(query)];
  if (actor?.kind !== 'staff' && actor?.kind !== 'station') {
    if (call.subject || references.length) throw notFound();
    return {};
  }
  const gate = new Gate(actor, db, write, call.acceptedLate);
  if (call.subject && isFacilityWide(call.subject)) await write?.lockFacility(actor.facility.id);
  const subject = call.subject && (await gate.open(call.subject, id ?? ''));
  for (const reference of references) await gate.open(reference.type, reference.id);
  return { gate, subject };
}

type Answer<C extends Call> = Promise<'answer' extends keyof C ? AnswerOf<C> : unknown>;

/** Passes JSON off as the answer that it spells; it is sent as it is. */
export const serialised = <Spelled>(json: Buffer): Spelled => json as Spelled;

/** A handler outside any transaction: a read, or work such as hashing and mail that then calls `services.commit`. */
export const onRequest = <C extends Call>(
  call: C,
  handler: (context: Context<C>, services: Services) => Answer<C>,
): Route => ({
  call,
  async handle(admitted, services) {
    const passed = await passGate(call, admitted, services.db);
    return handler({ db: services.db, now: services.now(), ...admitted, ...passed } as unknown as Context<C>, services);
  },
});

function originOf({ actor, enteredAt }: Admitted, gate: Gate | undefined, now: Instant): Origin | undefined {
  if (actor?.kind !== 'staff' || !gate) return undefined;
  const at = enteredAt && enteredAt < now ? enteredAt : now;
  return { staffId: actor.staff.id, facility: actor.facility, at, now, linked: gate.linked };
}

/** Nothing, when the first attempt took the subject out of the caller's sight. */
async function currentView({ subject, path }: Call, { actor, id = '' }: Admitted, db: Database): Promise<unknown> {
  if (actor?.kind !== 'staff' && actor?.kind !== 'station') return undefined;
  if (!subject) return actor.kind === 'staff' && path.startsWith('/me/') ? actor.staff : undefined;
  const record = await findRecord(db, subject, id);
  return record && new Gate(actor, db).view(subject, record);
}

/** The path is part of it, so that a key used for two different writes loses neither. */
function onceOnlyKey({ method, path }: Call, { actor, id, body, idempotencyKey }: Admitted): string | undefined {
  if (!idempotencyKey) return undefined;
  const isKnownByItsIds = body instanceof Object && ('id' in body || 'items' in body);
  return isKnownByItsIds ? undefined : `request ${actorIdOf(actor)} ${idempotencyKey} ${method} ${path} ${id ?? ''}`;
}

/** A handler inside one transaction. A repeated `Idempotency-Key` skips it and answers with the subject as it now is. */
export const onWrite = <C extends Call>(call: C, handler: (context: WriteContext<C>) => Answer<C>): Route => ({
  call,
  handle(admitted, { commit }) {
    const key = onceOnlyKey(call, admitted);
    return commit(actorIdOf(admitted.actor), async (write) => {
      const { db, now } = write;
      if (key && !(await claimKey(db, key))) return currentView(call, admitted, db);
      const { gate, subject } = await passGate(call, admitted, db, write);
      const origin = originOf(admitted, gate, now);
      return handler({ gate, subject, db, now, write, origin, ...admitted } as unknown as WriteContext<C>);
    });
  },
});
