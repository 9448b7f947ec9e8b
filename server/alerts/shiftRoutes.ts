import type { Staff } from '../../core/accounts/schema';
import { contactOf, SHIFT_LENGTH } from '../../core/alerts/recipients';
import { calls } from '../../core/api/calls';
import { Refusal } from '../../core/api/refusal';
import { after, before, MINUTE, type Instant } from '../../core/time/instants';
import type { Token } from '../access/tokens';
import { findRecord } from '../database/queries';
import type { Database } from '../database/schema';
import { wholeList } from '../http/recordRoutes';
import { onRequest, onWrite, type Route } from '../http/route';

/** A connected device renews its token about once a minute. */
const IN_USE_WITHIN = 2 * MINUTE;

async function isInUseElsewhere(db: Database, { holder, hash }: Token, now: Instant): Promise<boolean> {
  const other = await db
    .selectFrom('token')
    .select('hash')
    .where('holder', '=', holder)
    .where('hash', '!=', hash)
    .where('lastUsedAt', '>', before(now, IN_USE_WITHIN))
    .executeTakeFirst();
  return other !== undefined;
}

export const shiftRoutes: Route[] = [
  onWrite(calls.setShift, async ({ actor, body: { on, signedOutAt }, write, db, now }) => {
    await write.lockFacility(actor.facility.id);
    const staff = (await findRecord(db, 'staff', actor.staff.id)) as Staff;
    if (!staff.active) throw new Refusal('signed_out', { status: 401 });
    if (!on && signedOutAt) {
      const beganSince = staff.shiftEndsAt !== null && before(staff.shiftEndsAt, SHIFT_LENGTH) > signedOutAt;
      if (beganSince || (await isInUseElsewhere(db, actor.token, now))) return staff;
    }
    return write.update('staff', staff, { shiftEndsAt: on ? after(now, SHIFT_LENGTH) : null });
  }),

  onRequest(calls.listPresence, async ({ actor, db, now }) => {
    const onShift = await db
      .selectFrom('staff')
      .leftJoin('token', 'token.holder', 'staff.authSubject')
      .select(({ fn }) => ['staff.id', fn.max<Instant | null>('token.lastUsedAt').as('lastSeenAt')])
      .where('staff.facilityId', '=', actor.facility.id)
      .where('active', '=', true)
      .where('shiftEndsAt', '>', now)
      .groupBy('staff.id')
      .execute();
    return wholeList(onShift.map(({ id, lastSeenAt }) => ({ staffId: id, ...contactOf(lastSeenAt, now) })));
  }),
];
