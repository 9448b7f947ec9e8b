import { CompiledQuery } from 'kysely';
import type { Instant } from '../../core/time/instants';
import { lostRace, storageRefusal } from '../database/failures';
import { insertRows } from '../database/queries';
import type { Database } from '../database/schema';
import type { NoticeChannel } from '../realtime/notices';
import { Write } from './write';

/** Runs `work` in a transaction and resolves once that is durable. `work` may run again, so it only touches the database. */
export type Commit = <Result>(actorId: string | null, work: (write: Write) => Promise<Result>) => Promise<Result>;

interface Job {
  actorId: string | null;
  work: (write: Write) => Promise<unknown>;
  resolve: (result: unknown) => void;
  reject: (error: unknown) => void;
  attempts: number;
}

export interface Grouping {
  writesPerTransaction: number;
  transactionsAtOnce: number;
}

/** SQLite has one writer, so waiting writes share one sync to disk. */
export const SQLITE_GROUPING: Grouping = { writesPerTransaction: 64, transactionsAtOnce: 1 };
/** Grouped writes would hold several patients' locks in no fixed order, and deadlock between processes. */
export const POSTGRES_GROUPING: Grouping = { writesPerTransaction: 1, transactionsAtOnce: 8 };

const MAX_ATTEMPTS = 4;
const SAVEPOINT = CompiledQuery.raw('savepoint one_write');
const RELEASE = CompiledQuery.raw('release savepoint one_write');
const UNDO = CompiledQuery.raw('rollback to savepoint one_write');

/** The one path of every write. Replies and events follow the commit. */
export function createCommitter(db: Database, grouping: Grouping, channel: NoticeChannel, now: () => Instant): Commit {
  const waiting: Job[] = [];
  let running = 0;

  function fail(job: Job, error: unknown): void {
    if (lostRace(error) && ++job.attempts < MAX_ATTEMPTS) waiting.unshift(job);
    else job.reject(error);
  }

  /** Savepoints cost a copy of each page that a write touches, so a group takes them only after one of its writes has failed. */
  async function commitTogether(jobs: Job[], withSavepoints = false): Promise<void> {
    const settlements: (() => void)[] = [];
    try {
      const notices = await db.transaction().execute(async (transaction) => {
        const writes: Write[] = [];
        for (const job of jobs) {
          const write = new Write(transaction, now(), job.actorId);
          if (withSavepoints) await transaction.executeQuery(SAVEPOINT);
          try {
            const result = await job.work(write);
            writes.push(write);
            settlements.push(() => job.resolve(result));
          } catch (error) {
            if (!withSavepoints || storageRefusal(error)) throw error;
            await transaction.executeQuery(UNDO);
            settlements.push(() => fail(job, error));
          }
          if (withSavepoints) await transaction.executeQuery(RELEASE);
        }
        const auditRows = writes.flatMap((write) => write.auditRows);
        await insertRows(transaction, 'audit', auditRows);
        const staged = writes.flatMap((write) => write.notices);
        await channel.beforeCommit(transaction, staged);
        return staged;
      });
      channel.afterCommit(notices);
    } catch (error) {
      if (jobs.length > 1 && !withSavepoints) return commitTogether(jobs, true);
      for (const job of jobs) fail(job, error);
      return;
    }
    for (const settle of settlements) settle();
  }

  async function drain(): Promise<void> {
    while (waiting.length) await commitTogether(waiting.splice(0, grouping.writesPerTransaction));
    running -= 1;
  }

  /** Lets a burst finish arriving, so that it shares one sync. A lone write waits for no timer. */
  function drainAfterBurst(gathered: number): void {
    const isGrowing = waiting.length > gathered && waiting.length < grouping.writesPerTransaction;
    if (isGrowing) setImmediate(drainAfterBurst, waiting.length);
    else void drain();
  }

  return (actorId, work) =>
    new Promise((resolve, reject) => {
      waiting.push({ actorId, work, resolve: resolve as Job['resolve'], reject, attempts: 0 });
      if (running === grouping.transactionsAtOnce) return;
      running += 1;
      setImmediate(drainAfterBurst, 0);
    });
}
