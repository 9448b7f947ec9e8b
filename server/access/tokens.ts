import { createHash, randomBytes } from 'node:crypto';
import { DAY, type Instant } from '../../core/time/instants';
import { insertRows } from '../database/queries';
import type { Write } from '../writes/write';

export const TOKEN_IDLE_LIMIT = 7 * DAY;

export interface Token {
  hash: string;
  /** `code` and `password` are the two ways in which an address signs in. */
  kind: 'code' | 'password' | 'station' | 'wearable';
  /** An email address, a station's id or a device's id. */
  holder: string;
  /** Set for a station or a wearable. */
  facilityId: string | null;
  createdAt: Instant;
  /** To the minute. A socket's heartbeat counts as use. */
  lastUsedAt: Instant;
}

export const hashSecret = (secret: string): string => createHash('sha256').update(secret).digest('base64url');

/** Gives the secret, of which only the hash is kept. */
export async function issueToken(
  write: Write,
  kind: Token['kind'],
  holder: string,
  facilityId: string | null = null,
): Promise<string> {
  const secret = randomBytes(32).toString('base64url');
  const token = { hash: hashSecret(secret), kind, holder, facilityId, createdAt: write.now, lastUsedAt: write.now };
  await insertRows(write.db, 'token', [token]);
  return secret;
}

/** Ends one token, or all of a holder's but `except`, and closes their sockets. */
export async function endTokens(write: Write, by: 'hash' | 'holder', value: string, except = ''): Promise<void> {
  const ended = await write.db
    .deleteFrom('token')
    .where(by, '=', value)
    .where('hash', '!=', except)
    .returning('hash')
    .execute();
  if (ended.length) write.notices.push({ about: 'endedTokens', hashes: ended.map(({ hash }) => hash) });
}
