import { useEffect, useMemo, useState } from 'react';
import { groupBy } from '../../core/groupBy';
import { assess } from '../../core/insights/assess';
import { attentionFor, type Attention } from '../../core/insights/attention';
import { MINUTE } from '../../core/time/instants';
import { useCharts, useRecords } from '../cache';
import { Memo } from '../cache/memo';
import { now, useNow } from '../clock';
import { useFacility } from '../session';
import { useWording } from '../wording';

export interface WordedAttention extends Attention {
  reason: string;
}

const REFRESH_INTERVAL = 5 * MINUTE;
/** The work is done in slices this long, so that 600 patients never hold up a tap. */
const SLICE_MS = 12;

/** The patients who have an open step, by id. A patient is assessed again only when their records change. */
export function useAttention(enabled: boolean): ReadonlyMap<string, WordedAttention> {
  const { t } = useWording();
  const facility = useFacility();
  const patients = useRecords('patient').data;
  const orders = useRecords('medication').data;
  const charts = useCharts();
  const tick = useNow(REFRESH_INTERVAL);
  const [memo] = useState(() => new Memo());
  const [ranked, setRanked] = useState<[string, Attention][]>([]);

  useEffect(() => {
    if (!enabled) return undefined;
    const ordersOf = groupBy(orders, ({ patientId }) => patientId);
    const waiting = [...patients];
    const found: [string, Attention][] = [];
    const at = now();
    let timer = setTimeout(function assessSome(): void {
      const started = performance.now();
      for (let patient = waiting.pop(); patient; patient = waiting.pop()) {
        const chart = charts.get(patient.id);
        if (!chart) continue;
        const record = { patient, chart, medications: ordersOf.get(patient.id) ?? [], facility, now: at };
        const inputs = [patient, chart, facility, tick, ...record.medications];
        const attention = memo.of(patient.id, inputs, () => attentionFor(assess(record)));
        if (attention) found.push([patient.id, attention]);
        if (performance.now() - started > SLICE_MS) break;
      }
      if (waiting.length) timer = setTimeout(assessSome);
      else setRanked(found);
    });
    return () => clearTimeout(timer);
  }, [enabled, patients, orders, charts, facility, tick, memo]);

  return useMemo(
    () =>
      new Map(
        (enabled ? ranked : []).map(([patientId, attention]) => [
          patientId,
          { ...attention, reason: t(`insights.kinds.${attention.kind}.title`) },
        ]),
      ),
    [enabled, ranked, t],
  );
}
