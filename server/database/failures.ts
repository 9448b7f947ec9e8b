import { Refusal } from '../../core/api/refusal';

export const codeOf = (error: unknown): string => String((error as { code?: unknown } | null)?.code ?? '');

const POSTGRES_DEADLOCK = '40P01';
const POSTGRES_UNIQUE_VIOLATION = '23505';

/** Another process won a race; running the write again sees its result. */
export const lostRace = (error: unknown): boolean =>
  [POSTGRES_DEADLOCK, POSTGRES_UNIQUE_VIOLATION].includes(codeOf(error));

const FULL = /^(SQLITE_FULL|ENOSPC|53100)/;
const UNAVAILABLE = /^(SQLITE_(IOERR|BUSY|CANTOPEN|READONLY)|E(CONN|PIPE|TIMEDOUT|HOST|NOTFOUND|AI_)|08|53|57P)/;
/** `pg` gives these no code. */
const CONNECTION_LOST = /connection (terminated|error|has been discarded)|timeout exceeded when trying to connect/i;

/** Storage trouble is no fault of the entry, so it gets a status that the outbox retries without limit. */
export function storageRefusal(error: unknown): Refusal | undefined {
  const code = codeOf(error);
  if (FULL.test(code)) return new Refusal('storage_full', { status: 507 });
  if (UNAVAILABLE.test(code) || CONNECTION_LOST.test(String(error))) {
    return new Refusal('storage_unavailable', { status: 503 });
  }
  return error instanceof Error && error.cause ? storageRefusal(error.cause) : undefined;
}
