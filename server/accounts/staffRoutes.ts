import type { Staff } from '../../core/accounts/schema';
import { calls } from '../../core/api/calls';
import { Refusal } from '../../core/api/refusal';
import { findStaff } from '../access/actors';
import { endTokens } from '../access/tokens';
import { onChange, onCreate, onList } from '../http/recordRoutes';
import { onRequest, onWrite, type Admitted, type Route } from '../http/route';
import { announceNewScope } from '../realtime/scope';
import type { Services } from '../services';
import { storeCode } from './codes';
import { hasPassword } from './passwords';

const addStaff = onCreate(calls.inviteStaff, {
  async before(staff, { db }) {
    if (await findStaff(db, staff.authSubject)) throw new Refusal('email_taken', { status: 409, field: 'email' });
    return staff;
  },
});

export const staffRoutes: Route[] = [
  onList(calls.listStaff),

  // A repeat mails again, which is how an admin retries after the mail server failed.
  {
    call: addStaff.call,
    async handle(request: Admitted, services: Services): Promise<Staff> {
      const staff = (await addStaff.handle(request, services)) as Staff;
      await services.mail.sendInvitation?.(staff.authSubject, request.t);
      return staff;
    },
  },

  onChange(calls.editStaff, {
    async after(staff, previous, { gate, write }) {
      const admins = await gate.list('staff', (query) => query.where('role', '=', 'admin').where('active', '=', true));
      if (!admins.length) throw new Refusal('last_admin', { status: 409 });
      if (!staff.active) await endTokens(write, 'holder', staff.authSubject);
      if (staff.role !== previous.role) announceNewScope(write, staff.facilityId, [staff.id]);
    },
  }),

  onRequest(calls.issueCode, async ({ actor, subject: colleague, db }, { commit, mail, newCode }) => {
    if (mail.codesGoTo === 'email') throw new Refusal('codes_are_mailed', { status: 409 });
    if (await hasPassword(db, colleague.authSubject)) throw new Refusal('has_password', { status: 409 });
    const code = newCode();
    await commit(actor.staff.id, async (write) => {
      await storeCode(write, colleague.authSubject, code);
      write.audit('issue sign-in code', 'staff', colleague.id);
    });
    return { code };
  }),

  onWrite(calls.resetPassword, async ({ subject: colleague, db, write }) => {
    await db.deleteFrom('password').where('email', '=', colleague.authSubject).execute();
    await endTokens(write, 'holder', colleague.authSubject);
    write.audit('reset password', 'staff', colleague.id);
  }),
];
