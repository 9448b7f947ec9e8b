import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';
import type { Records, RecordType } from '../../core/api/records';
import type { Chart } from '../../core/patients/chart';
import type { Instant } from '../../core/time/instants';
import type { Reading } from '../../core/vitals/schema';
import { useWorkspace, workspaceNow } from '../session/store';
import type { Workspace } from '../session/workspace';
import type { ListType, Slice } from './slices';
import { throttled } from './throttled';
import type { LoadStatus, Row } from './views';

export type { ListType } from './slices';
export type { LoadStatus, Row } from './views';

const CHARTS_INTERVAL = 500;

export interface Loaded<Data> {
  /** Until `status` is ready, this holds only waiting entries and what has just arrived. */
  data: Data;
  /** Cached data is ready, however old. */
  status: LoadStatus;
  fetchedAt: Instant | null;
  retry: () => void;
}

export function useView<Value>(read: (workspace: Workspace) => Value): Value {
  const workspace = useWorkspace();
  return useSyncExternalStore(workspace.subscribe, () => read(workspace));
}

function useLoaded<Data>(slice: Slice, read: (workspace: Workspace) => Data): Loaded<Data> {
  const workspace = useWorkspace();
  const data = useView(read);
  const status = useView(({ views }) => views.status(slice));
  const fetchedAt = useView(({ cache }) => cache.get(slice)?.fetchedAt ?? null);
  useEffect(() => workspace.show(slice), [workspace, slice]);
  const retry = useCallback(() => workspace.retry(slice), [workspace, slice]);
  return useMemo(() => ({ data, status, fetchedAt, retry }), [data, status, fetchedAt, retry]);
}

/** Every current record of a type, in no fixed order. */
export const useRecords = <Type extends ListType>(type: Type): Loaded<Row<Type>[]> =>
  useLoaded(`list/${type}`, ({ views }) => views.list(type));

export const useRecordsOf = <Type extends ListType>(type: Type, patientId: string): Loaded<Row<Type>[]> =>
  useLoaded(`list/${type}`, ({ views }) => views.listOf(type, patientId));

/** Also finds a record that was archived, removed or resolved since the lists were last fetched. */
export const useRecord = <Type extends RecordType>(type: Type, id: string | null | undefined): Row<Type> | undefined =>
  useView(({ views }) => (id ? views.record(type, id) : undefined));

export const useChart = (patientId: string): Loaded<Chart> =>
  useLoaded(`chart/${patientId}`, ({ views }) => views.chart(patientId));

/** 90 days, newest first, with the readings that were entered in error. */
export function useReadingHistory(patientId: string): Loaded<Reading[]> {
  const chart = useChart(patientId);
  const history = useLoaded(`history/${patientId}`, ({ views }) => views.history(patientId));
  return useMemo(() => {
    const status = chart.status === 'ready' ? history.status : chart.status;
    return { ...history, status, retry: () => [chart, history].forEach(({ retry }) => retry()) };
  }, [chart, history]);
}

/** The loaded charts of every visible patient. A chart that has not changed keeps its identity. */
export function useCharts(): ReadonlyMap<string, Chart> {
  const workspace = useWorkspace();
  const subscribe = useCallback(
    (listener: () => void) => workspace.subscribe(throttled(listener, CHARTS_INTERVAL)),
    [workspace],
  );
  return useSyncExternalStore(subscribe, () => workspace.views.charts());
}

export const recordsNow = <Type extends ListType>(type: Type): Row<Type>[] => workspaceNow().views.list(type);

export const recordNow = <Type extends RecordType>(type: Type, id: string): Row<Type> | undefined =>
  workspaceNow().views.record(type, id);

export const chartNow = (patientId: string): Chart => workspaceNow().views.chart(patientId);

export const readingHistoryNow = (patientId: string): Reading[] => workspaceNow().views.history(patientId);

/** Lasts until this person signs out. */
export const onCacheChange = (listener: () => void): (() => void) => workspaceNow().subscribe(listener);

/** Resolves once the lists have been fetched again, or have failed. */
export const refresh = (): Promise<void> => workspaceNow().refresher.refresh();

/** Puts the answer of a direct request into the cache. */
export function remember<Type extends RecordType>(type: Type, record: Records[Type]): void {
  workspaceNow().cache.receive([{ type, record }]);
}
