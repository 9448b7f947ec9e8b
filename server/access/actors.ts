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

const tokenWithHash = prepared((db, hash: string) => db.selectFrom('token').selectAll().where('hash', '=', hash));

const staffWithAddress = prepared((db, email: string) =>
  db.selectFrom('staff').selectAll().where('authSubject', '=', email),
);

export const findStaff = async (db: Database, email: string): Promise<Staff | undefined> =>
  (await staffWithAddress(db, email))[0];

async function actorHolding(token: Token, db: Database): Promise<Actor | undefined> {
  if (token.facilityId === null) {
    const staff = await findStaff(db, token.holder);
    if (!staff) return { kind: 'newcomer', token };
    const facility = await findRecord(db, 'facility', staff.facilityId);
    return staff.active && facility ? { kind: 'staff', token, facility, staff } : undefined;
  }
  const facility = await findRecord(db, 'facility', token.facilityId);
  if (token.kind === 'station') return facility && { kind: 'station', token, facility };
  const device = await findRecord(db, 'device', token.holder);
  return facility && device && !device.unpairedAt ? { kind: 'wearable', token, facility, device } : undefined;
}

async function identify(secret: string, { db, now, commit }: Services): Promise<Actor | undefined> {
  const [token] = await tokenWithHash(db, hashSecret(secret));
  if (!token) return undefined;
  const idle = elapsed(token.lastUsedAt, now());
  // A wearable that wakes after weeks must still be able to report a fall.
  if (idle > TOKEN_IDLE_LIMIT && token.kind !== 'wearable') return undefined;
  if (idle > MINUTE) {
    // Not awaited, so that reading goes on when the disk is full.
    commit(null, (write) =>
      write.db.updateTable('token').set({ lastUsedAt: write.now }).where('hash', '=', token.hash).execute(),
    ).catch((error: unknown) => logFailure('Renewing a token', error));
  }
  return actorHolding(token, db);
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
