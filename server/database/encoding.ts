import type { KyselyPlugin } from 'kysely';
import type { TableSet } from './columns';

/** Stands for an argument in a query that is compiled once. */
export class Slot {
  constructor(readonly index: number) {}
}

export function encodeValue(value: unknown): unknown {
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'object' && value && !(value instanceof Slot) ? JSON.stringify(value) : value;
}

export function rowDecoding(tableSets: TableSet[]): KyselyPlugin {
  const decoders = new Map<string, (stored: never) => unknown>();
  for (const { booleans = [], json = [] } of tableSets) {
    for (const column of booleans) decoders.set(column, Boolean);
    for (const column of json) decoders.set(column, JSON.parse);
  }
  return {
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      for (const column in result.rows[0]) {
        const decode = decoders.get(column);
        if (!decode) continue;
        for (const row of result.rows) if (row[column] !== null) row[column] = decode(row[column] as never);
      }
      return result;
    },
  };
}
