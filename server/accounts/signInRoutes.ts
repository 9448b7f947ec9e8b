import { hash } from '@node-rs/argon2';
import type { Me, SignedIn } from '../../core/accounts/schema';
import { calls } from '../../core/api/calls';
import { Refusal } from '../../core/api/refusal';
import { elapsed } from '../../core/time/instants';
import { actorIdOf, findStaff } from '../access/actors';
import { notFound } from '../access/gate';
import { endTokens, issueToken } from '../access/tokens';
import { findRecord } from '../database/queries';
import type { Database } from '../database/schema';
import { onRequest, onWrite, type Route } from '../http/route';
import type { Write } from '../writes/write';
import { CODE_LIFETIME, storeCode, useCode } from './codes';
import { hasPassword, passwordMatches } from './passwords';

async function accountOf(db: Database, email: string): Promise<Me> {
  const staff = (await findStaff(db, email)) ?? null;
  const facility = (staff && (await findRecord(db, 'facility', staff.facilityId))) ?? null;
  return { email, hasPassword: await hasPassword(db, email), staff, facility };
}

async function signIn(write: Write, email: string, by: 'code' | 'password'): Promise<SignedIn> {
  const account = await accountOf(write.db, email);
  if (account.staff?.active === false) throw new Refusal('deactivated', { status: 401 });
  write.audit(`sign in by ${by}`, 'account', email);
  return { ...account, token: await issueToken(write, by, email) };
}

export const signInRoutes: Route[] = [
  onRequest(calls.requestCode, async ({ body: { email }, t }, { commit, mail, newCode }) => {
    const code = newCode();
    await commit(null, (write) => storeCode(write, email, code));
    await mail.sendCode(email, code, t);
    return { codesGoTo: mail.codesGoTo };
  }),

  onRequest(calls.verifyCode, async ({ body: { email, code } }, { commit }) => {
    const signedIn = await commit(
      null,
      async (write) => (await useCode(write, email, code)) && signIn(write, email, 'code'),
    );
    if (!signedIn) throw new Refusal('wrong_code', { status: 401, field: 'code' });
    return signedIn;
  }),

  onRequest(calls.verifyPassword, async ({ body: { email, password }, db }, { commit }) => {
    if (!(await passwordMatches(db, email, password)))
      throw new Refusal('wrong_password', { status: 401, field: 'password' });
    return commit(null, (write) => signIn(write, email, 'password'));
  }),

  onRequest(calls.enterDemo, async (_, { commit, demoEmail }) => {
    if (!demoEmail) throw notFound();
    return commit(null, (write) => signIn(write, demoEmail, 'code'));
  }),

  onWrite(calls.signOut, ({ actor, write }) => endTokens(write, 'hash', actor.token.hash)),

  onRequest(calls.me, async ({ actor, db }) =>
    actor.kind === 'station'
      ? { email: '', hasPassword: false, staff: null, facility: actor.facility }
      : accountOf(db, actor.token.holder),
  ),

  onRequest(calls.setPassword, async ({ actor, body, db, now }, { commit }) => {
    const { holder: email, kind, createdAt, hash: ownToken } = actor.token;
    const replacing = await hasPassword(db, email);
    const provedByCode = kind === 'code' && elapsed(createdAt, now) < CODE_LIFETIME;
    if (replacing && !provedByCode && !(await passwordMatches(db, email, body.currentPassword ?? ''))) {
      // A repeat, whose first answer was lost, names a current password that has since been replaced.
      if (await passwordMatches(db, email, body.password)) return;
      throw new Refusal('wrong_current_password', { field: 'currentPassword' });
    }
    const fresh = { hash: await hash(body.password) };
    await commit(actorIdOf(actor), async (write) => {
      await write.db
        .insertInto('password')
        .values({ email, ...fresh })
        .onConflict((conflict) => conflict.column('email').doUpdateSet(fresh))
        .execute();
      if (replacing) await endTokens(write, 'holder', email, ownToken);
      write.audit('set password', 'account', email);
    });
  }),
];
