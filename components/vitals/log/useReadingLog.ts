import { useMemo, useState } from 'react';
import { before, compareInstants, DAY } from '../../../core/time/instants';
import type { Reading } from '../../../core/vitals/schema';
import type { Metric } from '../../../core/vitals/units';
import { useServerPages } from '../../../lib/api';
import { HISTORY_DAYS } from '../../../lib/cache/slices';
import { now } from '../../../lib/clock';

export interface ReadingLog {
  /** Newest first. */
  readings: Reading[];
  older: 'unasked' | 'loading' | 'failed' | 'none';
  loadOlder: () => void;
  retry: () => void;
}

/** What the phone keeps, then the server's earlier pages as the list reaches them. */
export function useReadingLog(patientId: string, metric: Metric, kept: Reading[]): ReadingLog {
  const [to] = useState(() => before(now(), HISTORY_DAYS * DAY));
  const [asked, setAsked] = useState<Metric[]>([]);
  const enabled = asked.includes(metric);
  const pages = useServerPages('listReadings', { id: patientId, query: { metric, to } }, { enabled });

  const readings = useMemo(() => {
    const recent = kept.filter((reading) => reading.metric === metric);
    if (pages.items.length === 0) return recent;
    // The phone's copy wins, since it carries a correction that is still waiting.
    const byId = new Map([...pages.items, ...recent].map((reading) => [reading.id, reading]));
    return [...byId.values()].sort((a, b) => compareInstants(b.takenAt, a.takenAt));
  }, [kept, metric, pages.items]);

  function older(): ReadingLog['older'] {
    if (!enabled) return 'unasked';
    if (pages.status !== 'ready') return pages.status;
    return pages.loadingMore ? 'loading' : pages.hasMore ? 'unasked' : 'none';
  }

  function loadOlder(): void {
    if (!enabled) setAsked([...asked, metric]);
    else if (older() === 'unasked') pages.loadMore();
  }

  return { readings, older: older(), loadOlder, retry: pages.retry };
}
