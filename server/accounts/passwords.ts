import { hash, verify } from '@node-rs/argon2';
import type { Database } from '../database/schema';

const storedHash = async (db: Database, email: string): Promise<string | undefined> =>
  (await db.selectFrom('password').select('hash').where('email', '=', email).executeTakeFirst())?.hash;

export const hasPassword = async (db: Database, email: string): Promise<boolean> =>
  (await storedHash(db, email)) !== undefined;

export async function passwordMatches(db: Database, email: string, password: string): Promise<boolean> {
  const stored = await storedHash(db, email);
  if (stored) return verify(stored, password);
  // Takes as long as a real check, so that timing does not tell which addresses have accounts.
  await hash(password);
  return false;
}
