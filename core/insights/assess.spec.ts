import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { simulateResident } from '../../scripts/simulation/resident';
import { careRecord, CONVENTIONS, english, NOW, on, range, reading, routine } from '../../tests/support/insights';
import { wordingFor } from '../languages/wording';
import { assess, keysToRemember } from './assess';
import { attentionFor } from './attention';
import { describeInsight, describeState } from './wording';

const kindsOf = (contents) => assess(careRecord(contents)).open.map(({ kind }) => kind);
const rechecked = (day, value) => [reading(on(day, 3), value), reading(on(day, 3.25), 95)];

function markOf(kind, contents, at = NOW) {
  const insight = assess(careRecord(contents)).open.find((open) => open.kind === kind)!;
  const mergedKinds = insight.merged.map((part) => part.kind);
  return {
    id: 'mark',
    patientId: 'patient',
    kind,
    mergedKinds,
    seen: keysToRemember(insight),
    note: 'Told',
    at,
    byStaff: 'staff',
  };
}

it('tells too little data from nothing wrong', () => {
  const stateOf = (readings) => describeState(assess(careRecord({ reading: readings })), english);
  expect(stateOf(routine().slice(-9))).toMatchObject({ clear: false, title: 'Too few readings to look for patterns' });
  expect(stateOf(routine().slice(-10))).toMatchObject({ clear: true, title: 'Nothing needs attention' });
});

it('puts an old very low glucose before any high', () => {
  expect(kindsOf({ reading: [...routine(() => 380), ...rechecked(-13, 50)] })).toEqual([
    'severe_low',
    'very_high',
    'high_average',
  ]);
});

it('merges findings with one cause, but never the four daily ones', () => {
  const { open } = assess(
    careRecord({ reading: [...routine(), ...rechecked(-4, 65), ...rechecked(-8, 65), reading(on(0, 13), 48)] }),
  );
  expect(open.map(({ kind, merged }) => [kind, ...merged.map((part) => part.kind)])).toEqual([
    ['low_not_rechecked', 'severe_low'],
    ['repeated_lows'],
  ]);
});

describe('a step marked done', () => {
  const readings = [...routine(), ...rechecked(-2, 50)];
  const insightMark = [markOf('severe_low', { reading: readings })];

  it('stays done, with its note, while nothing is new', () => {
    const later = assess(careRecord({ reading: [...readings, reading(on(3), 120)], insightMark, now: on(3, 8) }));
    expect(later.open).toEqual([]);
    expect(later.done).toMatchObject([{ kind: 'severe_low', done: { note: 'Told' } }]);
  });

  it('returns on new evidence, even a reading from before the mark that a meter delivers late', () => {
    expect(kindsOf({ reading: [...readings, ...rechecked(-5, 45)], insightMark })).toEqual(['severe_low']);
  });

  it('leaves the physician to be told once a very low glucose is treated', () => {
    const contents = { reading: [...routine(), reading(on(0, 13), 48)] };
    const treated = [markOf('low_not_rechecked', contents)];
    expect(kindsOf({ ...contents, insightMark: treated })).toEqual(['severe_low']);
    const told = markOf('severe_low', { ...contents, insightMark: treated });
    expect(kindsOf({ ...contents, insightMark: [...treated, told] })).toEqual([]);
  });

  it('returns the next day if it is one of the four, by the facility’s calendar', () => {
    const contents = { reading: routine(() => 200), facility: { timeZone: 'America/Chicago' } };
    const marked = { ...contents, insightMark: [markOf('high_average', contents)] };
    expect(kindsOf({ ...marked, now: on(1, 5.9) })).toEqual([]);
    expect(kindsOf({ ...marked, now: on(1, 6) })).toEqual(['high_average']);
  });

  it('waits for half of the readings to be new, where every reading is evidence', () => {
    const swings = (first, last) => range(first * 4, last * 4 - 1).map((n) => reading(on(0, 6 * n), n % 3 ? 80 : 175));
    const earlier = swings(-14, 0);
    const marks = [markOf('variability', { reading: earlier })];
    const after = (days) => kindsOf({ reading: [...earlier, ...swings(0, days)], insightMark: marks, now: on(days) });
    expect(after(6)).not.toContain('variability');
    expect(after(8)).toContain('variability');
  });
});

it('ranks patients by urgency, then by how many lows they have', () => {
  const rankOf = (extra) => attentionFor(assess(careRecord({ reading: [...routine(), ...extra] })))?.rank ?? 0;
  const lows = (count) => range(-count, -1).flatMap((day) => rechecked(day, 65));
  const ranks = [[reading(on(0, 13), 65)], lows(6), lows(3), [reading(on(0, 3), 320), reading(on(0, 9), 320)], []].map(
    rankOf,
  );
  expect(ranks).toEqual([...new Set(ranks)].sort((a, b) => b - a));
});

describe('for any resident', () => {
  const residents = fc.nat().map((seed) => simulateResident({ seed, temperament: 'noisy' }));
  const told = (record, wording = english) => assess(record).open.map((insight) => describeInsight(insight, wording));
  const holds = (property) => fc.assert(fc.property(residents, property), { numRuns: 40 });

  it('readings entered in error, and the order of records, change nothing', () => {
    holds((record) => {
      const mistakes = [35, 590, 40].map((value, day) => reading(on(-day, 13.9), value, { retractedAt: NOW }));
      const chart = { ...record.chart, reading: [...record.chart.reading, ...mistakes].reverse() };
      expect(told({ ...record, chart })).toEqual(told(record));
    });
  });

  it('every sentence is complete in Spanish and mmol/L', () => {
    const spanish = wordingFor('es', { ...CONVENTIONS, glucoseUnit: 'mmol/L' });
    holds((record) => {
      const text = told(record, spanish).flatMap(({ step, evidence }) => [step, ...evidence]);
      expect(text.join()).not.toMatch(/{{|undefined|NaN|insights\.|mg\/dL/);
    });
  });
});
