import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { Refusal } from '../../core/api/refusal';
import type { Vault } from '../storage/vault';
import { sortOut, type Entry, type Queue } from './entry';

export const OUTBOX_PREFIX = 'outbox/1/';
const POSITION_DIGITS = 15;

export interface OutboxState extends Queue {
  /** How many have left since the queue was last empty. */
  sent: number;
  /** The latest attempt failed and will be repeated. */
  stalled: boolean;
  /** Entries on disk that cannot be decoded. They are left there. */
  unreadable: number;
}

export interface OutboxParts {
  owner: string;
  vault: Vault;
  /** Frees some disk space for entries, and says whether there was any to free. */
  makeRoom: () => Promise<boolean>;
}

/** One person's entries, each on disk under its own key before it is in memory. */
export class Outbox {
  readonly state = createStore<OutboxState>(() => ({ ...sortOut([]), sent: 0, stalled: false, unreadable: 0 }));
  readonly prefix: string;
  private entries = new Map<string, Entry>();
  private lastPosition = 0;
  private readonly inTurn = pLimit(1);

  constructor(private readonly parts: OutboxParts) {
    this.prefix = `${OUTBOX_PREFIX}${parts.owner}/`;
  }

  /** Catches up with the disk, which another tab may have changed. */
  load(): Promise<void> {
    return this.inTurn(async () => {
      const { vault } = this.parts;
      const places = (await vault.keys(this.prefix)).sort();
      const read = await Promise.allSettled(places.map((place) => vault.read<Entry>(place)));
      const entries = read.flatMap((result) => (result.status === 'fulfilled' && result.value ? [result.value] : []));
      this.entries = new Map(entries.map((entry) => [entry.place, entry]));
      const last = places.at(-1)?.slice(this.prefix.length, this.prefix.length + POSITION_DIGITS);
      this.lastPosition = Math.max(this.lastPosition, Number(last ?? 0));
      this.publish({ unreadable: read.filter(({ status }) => status === 'rejected').length });
    });
  }

  /** A place after every other. The time orders two tabs' entries, and the id keeps them apart. */
  nextPlace(id: string): string {
    this.lastPosition = Math.max(this.lastPosition + 1, Date.now() * 100);
    return `${this.prefix}${String(this.lastPosition).padStart(POSITION_DIGITS, '0')}/${id}`;
  }

  /** Adds entries, or replaces those in the same places. New ones are stored all or none. */
  put(entries: Entry[]): Promise<void> {
    return this.inTurn(async () => {
      if (entries.length === 0) return;
      const { vault, makeRoom } = this.parts;
      const write = (): Promise<void> =>
        vault.write(entries.map((entry) => [entry.place, entry])).catch(async (error: unknown) => {
          if (!(await makeRoom())) throw error;
          return write();
        });
      try {
        await write();
      } catch (cause) {
        const added = entries.map(({ place }) => place).filter((place) => !this.entries.has(place));
        await Promise.allSettled([vault.remove(added)]);
        throw Object.assign(new Refusal('disk_write_failed'), { cause });
      }
      for (const entry of entries) this.entries.set(entry.place, entry);
      this.publish();
    });
  }

  remove(entries: Entry[], { sent }: { sent: boolean }): Promise<void> {
    return this.inTurn(async () => {
      await this.parts.vault.remove(entries.map(({ place }) => place));
      for (const { place } of entries) this.entries.delete(place);
      this.publish(sent ? { sent: this.state.getState().sent + entries.length } : {});
    });
  }

  private publish(news: Partial<OutboxState> = {}): void {
    const queue = sortOut(this.entries.values());
    this.state.setState({ ...news, ...queue, ...(queue.waiting.length === 0 && { sent: 0, stalled: false }) });
  }
}
