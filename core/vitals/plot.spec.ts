import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { START, stored } from '../../tests/support/vitals';
import { seededRandom } from '../random';
import { after, DAY, HOUR } from '../time/instants';
import { marksPath, nearestMark, projectionOf, ticksAround } from './drawing';
import { DEFAULT_LIMITS as limits } from './limits';
import { plotOf } from './plot';
import { judgeAll } from './trend';

const period = { from: START, to: after(START, 90 * DAY) };
const plot = (readings, options = {}) => {
  const { metric } = readings[0];
  return plotOf({ judged: judgeAll(readings, metric, limits), metric, limits, period, timeZone: 'UTC', ...options });
};
const onDays = (metric, value, days) => days.map((day) => stored(metric, value, day * DAY));
const projectionFor = ({ xRange, yRange }) =>
  projectionOf(xRange, yRange, { left: 0, right: 300, top: 0, bottom: 200 });

describe('lines', () => {
  const lengths = (readings) => plot(readings).lines.map((line) => line.length);

  it('break where the readings pause', () => {
    expect(lengths(onDays('glucose', 100, [0, 0.5, 1, 1.5, 4, 4.5]))).toEqual([4, 2]);
    expect(lengths(onDays('glucose', 100, [0, 20]))).toEqual([]);
  });

  it('join weekly weights, but not across a missed week of daily ones', () => {
    expect(lengths(onDays('weight', 70, [0, 7, 14, 22]))).toEqual([4]);
    expect(lengths(onDays('weight', 70, [0, 1, 2, 9, 10]))).toEqual([3, 2]);
  });

  it('join daily averages once there are too many readings to join', () => {
    const readings = Array.from({ length: 120 }, (_, n) =>
      stored('glucose', n % 2 ? 150 : 100, 16 * HOUR + n * 6 * HOUR),
    );
    const { averaged, lines, marks } = plot(readings);
    expect([averaged, marks.length]).toEqual([true, 120]);
    expect(lines[0]!.map(({ y }) => y)).toEqual(Array(30).fill(125));
  });
});

it('marks each number of a pressure against its own limit', () => {
  const { marks, bands } = plot([stored('bp', 150, 0, { value2: 55 })]);
  expect(marks.map(({ y, level }) => `${y} ${level}`)).toEqual(['150 high', '55 low']);
  expect(bands).toMatchObject([limits.systolic, limits.diastolic]);
});

it("places the time-of-day view on the facility's clock", () => {
  const { marks, lines } = plot(onDays('glucose', 100, [0, 1]), { byTimeOfDay: true, timeZone: 'Asia/Tokyo' });
  expect([marks.map(({ x }) => x / HOUR), lines]).toEqual([[17, 17], []]);
});

it('draws a weight inside its band exactly when it raises no alert', () => {
  const weights = fc.array(fc.tuple(fc.integer({ min: 66, max: 74 }), fc.integer({ min: -7, max: 40 })), {
    minLength: 1,
  });
  fc.assert(
    fc.property(weights, (drawn) => {
      const { marks, bands } = plot(drawn.map(([kg, day]) => stored('weight', kg, day * DAY + HOUR)));
      for (const { x, y, level } of marks) {
        const isInside = bands.some(({ from, to, low, high }) => x > from && x <= to && y >= low && y <= high);
        expect(isInside).toBe(level === 'inRange');
      }
    }),
  );
});

it('leaves a mark on every out-of-range point among 7,200', () => {
  const random = seededRandom(5);
  const crowded = plot(
    Array.from({ length: 7200 }, (_, n) => stored('glucose', 60 + Math.round(random() * 130), (n * DAY) / 80)),
  );
  const project = projectionFor(crowded);
  for (const level of ['low', 'high'] as const) {
    const drawn = new Set(marksPath(crowded.marks, level, project, 0).match(/(?<=M)\d+ \d+/g));
    const wanted = crowded.marks.filter((mark) => mark.level === level).map(project);
    expect(wanted.length).toBeGreaterThan(400);
    expect(drawn).toEqual(new Set(wanted.map(({ x, y }) => `${Math.round(x)} ${Math.round(y)}`)));
  }
});

it('reads the point under a finger', () => {
  const week = plot([stored('glucose', 100), stored('glucose', 250, 45 * DAY), stored('glucose', 60, 45 * DAY + HOUR)]);
  const under = (x, y) => nearestMark(week.marks, { x, y }, projectionFor(week))?.y;
  expect([under(10, 0), under(150, 10), under(150, 190)]).toEqual([100, 250, 60]);
});

it('encloses any range in a few round ticks', () => {
  expect(ticksAround({ low: 70, high: 240 })).toEqual([50, 100, 150, 200, 250]);
  fc.assert(
    fc.property(fc.integer({ min: 10, max: 6000 }), fc.integer({ min: 0, max: 6000 }), (low, span) => {
      const ticks = ticksAround({ low: low / 10, high: (low + span) / 10 });
      expect(ticks[0]).toBeLessThanOrEqual(low / 10);
      expect(ticks.at(-1)).toBeGreaterThanOrEqual((low + span) / 10);
      expect(new Set(ticks).size).toBeGreaterThan(1);
      expect(ticks.length).toBeLessThan(9);
    }),
  );
});
