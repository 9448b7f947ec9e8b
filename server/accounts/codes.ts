import { randomInt } from 'node:crypto';
import { after, MINUTE } from '../../core/time/instants';
import { hashSecret } from '../access/tokens';
import type { Write } from '../writes/write';

export const CODE_LIFETIME = 10 * MINUTE;
const MAX_TRIES = 5;

export const randomCode = (): string => String(randomInt(1_000_000)).padStart(6, '0');

const hashCode = (email: string, code: string): string => hashSecret(`${email} ${code}`);

/** Replaces any earlier code of that address. */
export async function storeCode({ db, now }: Write, email: string, code: string): Promise<void> {
  const fresh = { hash: hashCode(email, code), expiresAt: after(now, CODE_LIFETIME), tries: 0 };
  await db
    .insertInto('signInCode')
    .values({ email, ...fresh })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(fresh))
    .execute();
}

/** Counts the try, so the caller must let the write commit even when this gives false. */
export async function useCode({ db, now }: Write, email: string, code: string): Promise<boolean> {
  const stored = await db
    .updateTable('signInCode')
    .set((row) => ({ tries: row('tries', '+', 1) }))
    .where('email', '=', email)
    .where('tries', '<', MAX_TRIES)
    .where('expiresAt', '>', now)
    .returning('hash')
    .executeTakeFirst();
  if (stored?.hash !== hashCode(email, code)) return false;
  await db.deleteFrom('signInCode').where('email', '=', email).execute();
  return true;
}
