import type { Assessment } from './assess';
import { INSIGHT_KINDS, URGENCIES, type InsightKind, type Urgency } from './kinds';

export interface Attention {
  /** Higher is more pressing. */
  rank: number;
  kind: InsightKind;
  urgency: Urgency;
}

/** The kinds up to this one are about low glucose. */
const LAST_OF_LOWS = INSIGHT_KINDS.indexOf('near_lows');
const PLACE = 1000;

/** Orders patients by how soon their first step is due, then by their number of lows, then by that step's kind. */
export function attentionFor({ open, lows }: Assessment): Attention | null {
  const [first] = open;
  if (!first) return null;
  const { kind, urgency } = first;
  const order = INSIGHT_KINDS.indexOf(kind);
  const places = [
    URGENCIES.length - URGENCIES.indexOf(urgency),
    order <= LAST_OF_LOWS ? Math.min(lows, PLACE - 1) : 0,
    INSIGHT_KINDS.length - order,
    open.length,
  ];
  return { kind, urgency, rank: places.reduce((rank, place) => rank * PLACE + place) };
}
