import { useCallback, useSyncExternalStore } from 'react';
import { throttled } from '../cache/throttled';
import { useWorkspace, workspaceNow } from '../session/store';
import { vault } from '../storage';
import type { Body, Entry, WriteName } from './entry';
import { OUTBOX_PREFIX, type OutboxState } from './outbox';
import type { Write, Written } from './writer';

export type { Entry, WriteName } from './entry';

const REDRAW_INTERVAL = 100;

/** Saves several entries of one kind, all or none. */
export const saveAll = async <Name extends WriteName>(name: Name, writes: Write<Name>[]): Promise<Written<Name>[]> =>
  workspaceNow().writer.saveAll(name, writes);

/** Resolves once the entry is on disk. Throws a `ZodError` or a `Refusal` that a form can show. */
export const save = async <Name extends WriteName>(name: Name, write: Write<Name>): Promise<Written<Name>> =>
  (await saveAll(name, [write]))[0] as Written<Name>;

export const retryEntries = (entries: Entry[]): Promise<void> => workspaceNow().writer.retry(entries);

export const correctEntries = (entries: Entry[], corrected: (entry: Entry) => Body): Promise<void> =>
  workspaceNow().writer.correct(entries, corrected);

export const discardEntries = (entries: Entry[]): Promise<void> => workspaceNow().writer.discard(entries);

export const discardUnreadable = (): Promise<void> => workspaceNow().outbox.discardUnreadable();

/** Everyone's entries on this device, waiting or refused. */
export const countEntriesOnDevice = async (): Promise<number> => (await vault.keys(OUTBOX_PREFIX)).length;

/** A long queue drains faster than is worth drawing. */
function useOutboxValue<Value>(select: (state: OutboxState) => Value): Value {
  const { state } = useWorkspace().outbox;
  const subscribe = useCallback((redraw: () => void) => state.subscribe(throttled(redraw, REDRAW_INTERVAL)), [state]);
  return useSyncExternalStore(subscribe, () => select(state.getState()));
}

export const useOutbox = (): OutboxState => useOutboxValue((state) => state);

export const outboxNow = (): OutboxState => workspaceNow().outbox.state.getState();

const idsByQueue = new WeakMap<Entry[], Set<string>>();

function waitingIds({ waiting }: OutboxState): Set<string> {
  const ids = idsByQueue.get(waiting) ?? new Set(waiting.map(({ record }) => record.id));
  idsByQueue.set(waiting, ids);
  return ids;
}

/** Whether an entry about this record has yet to reach the server. */
export const isWaiting = (id: string): boolean => waitingIds(outboxNow()).has(id);

export const useIsWaiting = (id: string): boolean => useOutboxValue((state) => waitingIds(state).has(id));
