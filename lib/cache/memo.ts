const sameItems = (a: readonly unknown[], b: readonly unknown[]): boolean =>
  a.length === b.length && a.every((item, index) => item === b[index]);

/** Keeps the latest result under each name for as long as its inputs stay the same. */
export class Memo {
  private readonly results = new Map<string, { inputs: unknown[]; value: unknown }>();

  of<Value>(name: string, inputs: unknown[], compute: (previous?: Value) => Value): Value {
    const kept = this.results.get(name);
    if (kept && sameItems(kept.inputs, inputs)) return kept.value as Value;
    const value = compute(kept?.value as Value | undefined);
    this.results.set(name, { inputs, value });
    return value;
  }

  /** Also keeps the earlier array when the new one has the same items. */
  list<Item>(name: string, inputs: unknown[], compute: () => Item[]): Item[] {
    return this.of<Item[]>(name, inputs, (previous) => {
      const items = compute();
      return previous && sameItems(previous, items) ? previous : items;
    });
  }

  clear(): void {
    this.results.clear();
  }
}
