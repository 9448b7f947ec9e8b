import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, instantAt, periodOfDays, timeIn } from '../time/zones';
import { occurrencesIn } from './occurrences';

const ZONE = 'America/New_York';
const event = (repeat, date, from = '10:00', to = '11:00', lastDate = date): any => ({
  repeat,
  start: instantAt(date, from, ZONE),
  end: instantAt(lastDate, to, ZONE),
});
const starts = (it, first, days) =>
  occurrencesIn([it], periodOfDays(first, days, ZONE), ZONE).map(({ start }) => start.slice(0, 16));

it('keeps the wall time over a clock change', () => {
  expect(starts(event('weekly', '2030-03-04'), '2030-02-20', 21)).toEqual(['2030-03-04T15:00', '2030-03-11T14:00']);
});

it('puts 29 February on the 28th in other years', () => {
  const birthday = event('yearly', '2028-02-29');
  expect(starts(birthday, '2029-02-01', 60)).toEqual(['2029-02-28T15:00']);
  expect(starts(birthday, '2032-02-01', 60)).toEqual(['2032-02-29T15:00']);
});

it('shows an event that runs past midnight on both days, and one that ends at midnight on one', () => {
  expect(starts(event('weekly', '2030-01-07', '22:00', '02:00', '2030-01-08'), '2030-01-15', 1)).toHaveLength(1);
  expect(starts(event('none', '2030-01-07', '22:00', '00:00', '2030-01-08'), '2030-01-08', 1)).toEqual([]);
});

it('gives a daily event once on each day from its first', () => {
  fc.assert(
    fc.property(fc.nat(1500), fc.integer({ min: 1, max: 30 }), (offset, days) => {
      const period = periodOfDays(addDays('2030-01-01', offset), days, ZONE);
      const found = occurrencesIn([event('daily', '2030-01-01')], period, ZONE);
      expect(found.map(({ start }) => timeIn(start, ZONE))).toEqual(Array(days).fill('10:00'));
    }),
  );
});
