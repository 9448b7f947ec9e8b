import type { Instant } from '../core/time/instants';
import type { Mail } from './accounts/mail';
import type { Database } from './database/schema';
import type { Commit } from './writes/committer';

export interface Services {
  /** For reads. Inside a write use its own `db`: SQLite has one connection, and this one would wait for ever. */
  db: Database;
  commit: Commit;
  now: () => Instant;
  mail: Mail;
  newCode: () => string;
  /** The address that the demo's one tap signs in; null on a real server. */
  demoEmail: string | null;
}

/** Acts on deadlines that have passed. It runs about once a second in every process, so it must be cheap when idle. */
export type Sweep = (services: Services) => Promise<void>;
