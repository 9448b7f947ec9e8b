import fc from 'fast-check';
import { expect, it } from 'vitest';
import { MINUTE, toInstant } from './instants';
import { dateIn, datesIn, instantAt, periodOfDays, timeIn } from './zones';

it('moves a skipped wall time to the first valid minute', () => {
  expect(instantAt('2030-03-10', '02:30', 'America/Denver')).toBe('2030-03-10T09:00:00.000Z');
});

it('takes the first occurrence of a repeated wall time', () => {
  expect(instantAt('2030-10-27', '02:30', 'Europe/Madrid')).toBe('2030-10-27T00:30:00.000Z');
});

it('lists the dates of a period across a clock change', () => {
  const period = periodOfDays('2030-10-26', 3, 'Europe/Madrid');
  expect(datesIn(period, 'Europe/Madrid')).toEqual(['2030-10-26', '2030-10-27', '2030-10-28']);
});

it('finds the same wall time again in any zone', () => {
  const zone = fc.constantFrom('UTC', 'America/Santiago', 'Australia/Lord_Howe', 'Asia/Kathmandu', 'Europe/London');
  fc.assert(
    fc.property(zone, fc.integer({ min: 26_000_000, max: 36_000_000 }), (timeZone, minutes) => {
      const instant = toInstant(minutes * MINUTE);
      const found = instantAt(dateIn(instant, timeZone), timeIn(instant, timeZone), timeZone);
      expect(timeIn(found, timeZone)).toBe(timeIn(instant, timeZone));
      expect(found <= instant).toBe(true);
    }),
  );
});
