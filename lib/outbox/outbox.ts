import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { Refusal } from '../../core/api/refusal';
import type { Tabs } from '../storage/tabs';
import type { Vault } from '../storage/vault';
import { sortOut, type Entry, type Queue } from './entry';

export const OUTBOX_PREFIX = 'outbox/1/';
const GATHER_CHANGES = 20;
const POSITION_DIGITS = 15;

export interface OutboxState extends Queue {
  /** How many have left since the queue was last empty. */
  sent: number;
  /** The latest attempt failed and will be repeated. */
  stalled: boolean;
  /** The places of entries that cannot be decoded. They stay on disk until their author has been told. */
  unreadable: string[];
}

export interface OutboxParts {
  owner: string;
  vault: Vault;
  /** Frees some disk space for entries, and says whether there was any to free. */
  makeRoom: () => Promise<boolean>;
}

/** One person's entries, each on disk under its own key before it is in memory. */
export class Outbox {
  readonly state = createStore<OutboxState>(() => ({ ...sortOut([]), sent: 0, stalled: false, unreadable: [] }));
  readonly prefix: string;
  private readonly entries = new Map<string, Entry>();
  private lastPosition = 0;
  private readonly inTurn = pLimit(1);

  constructor(private readonly parts: OutboxParts) {
    this.prefix = `${OUTBOX_PREFIX}${parts.owner}/`;
  }

  /** Reads every entry from disk, or only the places that another tab has changed. */
  load(changed?: string[]): Promise<void> {
    return this.inTurn(async () => {
      const { vault } = this.parts;
      const places = changed ?? [...new Set([...this.entries.keys(), ...(await vault.keys(this.prefix))])];
      const unreadable = new Set(this.state.getState().unreadable);
      const read = async (place: string): Promise<void> => {
        const position = Number(place.slice(this.prefix.length, this.prefix.length + POSITION_DIGITS));
        this.lastPosition = Math.max(this.lastPosition, position);
        const entry = await vault.read<Entry>(place);
        unreadable.delete(place);
        if (entry) this.entries.set(place, entry);
        else this.entries.delete(place);
      };
      await Promise.all(places.map((place) => read(place).catch(() => unreadable.add(place))));
      this.publish({ unreadable: [...unreadable] });
    });
  }

  /** Keeps up with other tabs until the returned function is called. */
  follow(tabs: Tabs, report: (error: unknown) => void): () => void {
    const changed: string[] = [];
    return tabs.onWriteElsewhere(this.prefix, (place) => {
      if (place === null) this.load().catch(report);
      else if (changed.push(place) === 1) setTimeout(() => this.load(changed.splice(0)).catch(report), GATHER_CHANGES);
    });
  }

  discardUnreadable(): Promise<void> {
    return this.inTurn(async () => {
      await this.parts.vault.remove(this.state.getState().unreadable);
      this.publish({ unreadable: [] });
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
      this.publish(sent ? { sent: this.state.getState().sent + entries.length, stalled: false } : {});
    });
  }

  private publish(news: Partial<OutboxState> = {}): void {
    const queue = sortOut([...this.entries.values()].sort((a, b) => (a.place < b.place ? -1 : 1)));
    this.state.setState({ ...news, ...queue, ...(queue.waiting.length === 0 && { sent: 0, stalled: false }) });
  }
}
