import type { Facility, Staff } from '../../core/accounts/schema';
import type { Access } from '../../core/api/call';
import { Refusal } from '../../core/api/refusal';
import type { Device } from '../../core/devices/schema';
import { elapsed, MINUTE } from '../../core/time/instants';
import { findRecord, prepared } from '../database/queries';
import type { Database } from '../database/schema';
import { logFailure } from '../log';
import type { Services } from '../services';
import { hashSecret, TOKEN_IDLE_LIMIT, type Token } from './tokens';

/** An address that has signed in and has no facility yet. */
export type Newcomer = { kind: 'newcomer'; token: Token };
export type StaffActor = { kind: 'staff'; token: Token; facility: Facility; staff: Staff };
export type StationActor = { kind: 'station'; token: Token; facility: Facility };
export type WearableActor = { kind: 'wearable'; token: Token; facility: Facility; device: Device };
export type Viewer = StaffActor | StationActor;
export type Actor = Newcomer | Viewer | WearableActor;

export interface ActorFor {
  public: undefined;
  account: Newcomer | StaffActor;
  accountOrStation: Newcomer | Viewer;
  staff: StaffActor;
  admin: StaffActor;
  staffOrStation: Viewer;
  wearable: WearableActor;
}

const ADMITS: Record<Exclude<Access, 'public'>, (actor: Actor) => boolean> = {
  account: ({ kind }) => kind === 'newcomer' || kind === 'staff',
  accountOrStation: ({ kind }) => kind !== 'wearable',
  staff: ({ kind }) => kind === 'staff',
  admin: (actor) => actor.kind === 'staff' && actor.staff.role === 'admin',
  staffOrStation: ({ kind }) => kind === 'staff' || kind === 'station',
  wearable: ({ kind }) => kind === 'wearable',
};

// One query rather than three, since every request runs it.
const holderOfToken = prepared((db, hash: string) =>
  db
    .selectFrom('token')
    .leftJoin('staff', (join) =>
      join.onRef('staff.authSubject', '=', 'token.holder').on('token.facilityId', 'is', null),
    )
    .leftJoin('facility', (join) =>
      join.on((row) => row('facility.id', '=', row.fn.coalesce('token.facilityId', 'staff.facilityId'))),
    )
    .select(['kind', 'holder', 'lastUsedAt', 'token.facilityId', 'token.createdAt as issuedAt'])
    .select(['staff.id as staffId', 'staff.name as staffName', 'role', 'active', 'shiftEndsAt'])
    .selectAll('facility')
    .where('hash', '=', hash),
);

interface Holding {
  token: Token;
  staff: Staff | null;
  facility: Facility | null;
}

async function findHolding(db: Database, hash: string): Promise<Holding | undefined> {
  const [row] = await holderOfToken(db, hash);
  if (!row) return undefined;
  const { kind, holder, lastUsedAt, facilityId, issuedAt, staffId, staffName, role, active, shiftEndsAt, ...facility } =
    row;
  const staff = {
    id: staffId,
    facilityId: facility.id,
    authSubject: holder,
    name: staffName,
    role,
    active,
    shiftEndsAt,
  };
  return {
    token: { hash, kind, holder, facilityId, createdAt: issuedAt, lastUsedAt },
    staff: staffId ? (staff as Staff) : null,
    facility: facility.id ? (facility as Facility) : null,
  };
}

const staffWithAddress = prepared((db, email: string) =>
  db.selectFrom('staff').selectAll().where('authSubject', '=', email),
);

export const findStaff = async (db: Database, email: string): Promise<Staff | undefined> =>
  (await staffWithAddress(db, email))[0];

async function actorOf({ token, staff, facility }: Holding, db: Database): Promise<Actor | undefined> {
  if (!facility) return token.facilityId ? undefined : { kind: 'newcomer', token };
  if (staff) return staff.active ? { kind: 'staff', token, facility, staff } : undefined;
  if (token.kind === 'station') return { kind: 'station', token, facility };
  const device = await findRecord(db, 'device', token.holder);
  return device && !device.unpairedAt ? { kind: 'wearable', token, facility, device } : undefined;
}

async function identify(secret: string, { db, now, commit }: Services): Promise<Actor | undefined> {
  const holding = await findHolding(db, hashSecret(secret));
  if (!holding) return undefined;
  const { token } = holding;
  const idle = elapsed(token.lastUsedAt, now());
  // A wearable that wakes after weeks must still be able to report a fall.
  if (idle > TOKEN_IDLE_LIMIT && token.kind !== 'wearable') return undefined;
  if (idle > MINUTE) {
    // Not awaited, so that reading goes on when the disk is full.
    commit(null, (write) =>
      write.db.updateTable('token').set({ lastUsedAt: write.now }).where('hash', '=', token.hash).execute(),
    ).catch((error: unknown) => logFailure('Renewing a token', error));
  }
  return actorOf(holding, db);
}

/** The first half of the gate: who is calling, and may such a caller make this call? */
export async function admit<Level extends Access>(
  access: Level,
  secret: string | undefined,
  services: Services,
): Promise<ActorFor[Level]> {
  if (access === 'public') return undefined as ActorFor[Level];
  const actor = secret ? await identify(secret, services) : undefined;
  if (!actor) throw new Refusal('signed_out', { status: 401 });
  if (!ADMITS[access as keyof typeof ADMITS](actor)) throw new Refusal('forbidden', { status: 403 });
  return actor as ActorFor[Level];
}

export const actorIdOf = (actor: Actor | undefined): string | null =>
  actor?.kind === 'staff' ? actor.staff.id : (actor?.token.holder ?? null);
