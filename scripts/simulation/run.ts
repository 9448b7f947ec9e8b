import type { InsightKind } from '../../core/insights/kinds';
import { roundTo } from '../../core/vitals/units';
import { PATTERNS, TEMPERAMENTS, type Design, type Temperament } from './resident';
import { findingsFor, percentWith } from './trial';

const [seed = 1_000_000, residents = 1000] = process.argv.slice(2).map(Number);
const temperaments = Object.keys(TEMPERAMENTS) as Temperament[];

/** Simulates once, and gives a row of the table for any kinds. */
function rowsOf(design: Partial<Design>): (kinds: readonly InsightKind[]) => Record<string, number> {
  const groups = temperaments.map((temperament) => findingsFor({ seed, temperament, ...design }, residents));
  return (kinds) =>
    Object.fromEntries(
      [...groups, groups.flat()].map((group, index) => [
        temperaments[index] ?? 'all',
        roundTo(percentWith(kinds, group), 1),
      ]),
    );
}

const unplanted = rowsOf({});
console.log(`Per cent of ${residents} residents of each temperament, from seed ${seed}.`);
console.log('\nNo pattern planted, one reported:');
console.table({ any: unplanted(PATTERNS), ...Object.fromEntries(PATTERNS.map((kind) => [kind, unplanted([kind])])) });
for (const faint of [false, true]) {
  console.log(`\nPlanted${faint ? ' at half strength' : ''}, and found:`);
  console.table(Object.fromEntries(PATTERNS.map((pattern) => [pattern, rowsOf({ pattern, faint })([pattern])])));
}
