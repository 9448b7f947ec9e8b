import pLimit from 'p-limit';
import type { Vault } from '../storage/vault';
import { partsOf, type Slice, type SliceKind } from './slices';

const ALL_CACHES = 'cache/';
/** Raise it when a cached record changes shape. Older caches are then dropped and fetched again. */
const VERSION = 1;
/** In characters. Android's AsyncStorage holds 6 MB and a browser about 5; the rest is the outbox's. */
export const CACHE_BUDGET = 4_000_000;
/** Android cannot read a value of 2 MB back. */
const LARGEST_VALUE = 1_800_000;
const WORTH: Record<SliceKind, number> = { history: 0, chart: 1, list: 2 };

const worthOf = (slice: Slice): number => WORTH[partsOf(slice)[0]];

export const clearCaches = async (vault: Vault): Promise<void> => vault.remove(await vault.keys(ALL_CACHES));

/** One person's cache on disk, a key for each slice, within a budget. */
export class Shelf {
  private readonly prefix: string;
  private readonly sizes = new Map<Slice, number>();
  private readonly inTurn = pLimit(1);
  /** Kinds of which a slice has found no room. More of them are not worth compressing. */
  private readonly crowdedOut = new Set<SliceKind>();
  private budget = CACHE_BUDGET;
  private closed = false;

  constructor(
    private readonly vault: Vault,
    owner: string,
  ) {
    this.prefix = `${ALL_CACHES}${VERSION}/${owner}/`;
  }

  /** Drops anyone else's cache, and names the slices of this one, the most needed first. */
  async open(): Promise<Slice[]> {
    const keys = await this.vault.keys(ALL_CACHES);
    await this.vault.remove(keys.filter((key) => !key.startsWith(this.prefix)));
    const own = keys.filter((key) => key.startsWith(this.prefix)).map((key) => key.slice(this.prefix.length) as Slice);
    for (const slice of own) this.sizes.set(slice, 0);
    return own.sort((a, b) => worthOf(b) - worthOf(a));
  }

  async read<Value>(slice: Slice): Promise<Value | null> {
    const packed = await this.vault.store.getItem(this.prefix + slice);
    if (packed === null) return null;
    if (this.sizes.get(slice) === 0) this.sizes.set(slice, packed.length);
    return this.vault.unpack<Value>(packed);
  }

  /** Makes room by dropping slices of less worth. One that still does not fit is not kept. */
  write(slice: Slice, value: unknown): Promise<void> {
    return this.inTurn(async () => {
      const [kind] = partsOf(slice);
      if (this.closed || (this.crowdedOut.has(kind) && !this.sizes.has(slice))) return;
      const packed = await this.vault.pack(value);
      const room = this.budget - packed.length + (this.sizes.get(slice) ?? 0);
      const evicted = packed.length > LARGEST_VALUE ? null : this.toEvict(room, worthOf(slice));
      if (!evicted && kind !== 'list' && packed.length <= LARGEST_VALUE) this.crowdedOut.add(kind);
      await this.drop(evicted ?? [slice]);
      if (!evicted) return;
      await this.vault.store.multiSet([[this.prefix + slice, packed]]);
      this.sizes.set(slice, packed.length);
    });
  }

  remove(slices: Slice[]): Promise<void> {
    if (slices.length > 0) this.crowdedOut.clear();
    return this.inTurn(() => this.drop(slices));
  }

  /** Gives half of the space to the outbox, until the app next starts. False when there is nothing left to give. */
  shrink(): Promise<boolean> {
    return this.inTurn(async () => {
      if (this.sizes.size === 0) return false;
      this.budget = Math.floor(this.used / 2);
      const evicted = this.toEvict(this.budget, Infinity) ?? [];
      await this.drop(evicted.length > 0 ? evicted : [...this.sizes.keys()]);
      return true;
    });
  }

  /** Resolves once nothing more can be written. */
  async close(): Promise<void> {
    this.closed = true;
    await this.inTurn(() => undefined);
  }

  private get used(): number {
    return [...this.sizes.values()].reduce((sum, size) => sum + size, 0);
  }

  private toEvict(room: number, belowWorth: number): Slice[] | null {
    let excess = this.used - room;
    if (excess <= 0) return [];
    const lesser = [...this.sizes].filter(([slice]) => worthOf(slice) < belowWorth);
    const evicted: Slice[] = [];
    for (const [slice, size] of lesser.sort(([a], [b]) => worthOf(a) - worthOf(b))) {
      evicted.push(slice);
      excess -= size;
      if (excess <= 0) return evicted;
    }
    return null;
  }

  private async drop(slices: Slice[]): Promise<void> {
    await this.vault.remove(slices.map((slice) => this.prefix + slice));
    for (const slice of slices) this.sizes.delete(slice);
  }
}
