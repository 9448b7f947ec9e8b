import fc from 'fast-check';
import { expect, it } from 'vitest';
import { START, stored } from '../../tests/support/vitals';
import { DAY, HOUR } from '../time/instants';
import { DEFAULT_LIMITS } from './limits';
import { statusOf } from './status';
import { figuresOf, formatShares, judgeAll, lastDays } from './trend';

const figures = (readings, metric, limits = DEFAULT_LIMITS) => figuresOf(judgeAll(readings, metric, limits), metric);

it("runs a period over whole days of the facility's calendar, across a clock change", () => {
  expect(lastDays(7, '2026-03-10', 'America/Chicago')).toEqual({
    from: '2026-03-04T06:00:00.000Z',
    to: '2026-03-11T05:00:00.000Z',
  });
});

it("tallies against the patient's own limits, without readings entered in error", () => {
  const readings = [99, 100, 200, 201].map((value) => stored('glucose', value));
  const limits = { ...DEFAULT_LIMITS, glucose: { low: 100, high: 200 } };
  expect(figures([...readings, stored('glucose', 500, 0, { retractedAt: START })], 'glucose', limits)).toMatchObject({
    count: 4,
    mean: 150,
    tally: { below: 1, within: 2, above: 1 },
  });
});

it('gives variability only from 30 readings', () => {
  const variability = (length) =>
    figures(
      Array.from({ length }, (_, n) => stored('glucose', 100 + n)),
      'glucose',
    ).cvPct;
  expect(variability(29)).toBeNull();
  expect(variability(30)).toBeCloseTo(7.69);
});

it('gives the change from the first weight to the last', () => {
  expect(figures([stored('weight', 68.9, 9 * DAY), stored('weight', 70.1)], 'weight').change).toBe(-1.2);
});

it('judges each weight as its alert does', () => {
  const weights = fc.array(fc.tuple(fc.integer({ min: 66, max: 74 }), fc.integer({ min: 0, max: 60 })));
  fc.assert(
    fc.property(weights, (drawn) => {
      const history = drawn.map(([kg, halfDays]) => stored('weight', kg, halfDays * 12 * HOUR));
      for (const { reading, level } of judgeAll(history, 'weight', DEFAULT_LIMITS))
        expect(level).toBe(statusOf(reading, DEFAULT_LIMITS, history).level);
    }),
  );
});

it.each([
  ['add up to 100', [3, 22, 3], ['11', '78', '11']],
  ['never round a single low away', [1, 719, 0], ['<1', '>99', '0']],
  ['are whole when all agree', [0, 0, 9], ['0', '0', '100']],
])('gives shares that %s', (_, [below, within, above], shown) => {
  expect(Object.values(formatShares({ below, within, above }))).toEqual(shown);
});
