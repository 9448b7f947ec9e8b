import { assess, partsOf } from '../../core/insights/assess';
import type { InsightKind } from '../../core/insights/kinds';
import { percentWhere } from '../../core/vitals/statistics';
import { simulateResident, type Design } from './resident';

/** The kinds found for each of that many residents of one design, with seeds counting up from its own. */
export const findingsFor = (design: Design, residents: number): InsightKind[][] =>
  Array.from({ length: residents }, (_, index) =>
    assess(simulateResident({ ...design, seed: design.seed + index }))
      .open.flatMap(partsOf)
      .map(({ kind }) => kind),
  );

export const percentWith = (kinds: readonly InsightKind[], findings: readonly InsightKind[][]): number =>
  percentWhere(findings, (found) => found.some((kind) => kinds.includes(kind))) ?? 0;
