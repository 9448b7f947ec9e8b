import { expect, it } from 'vitest';
import { lastDays } from '../../../core/vitals/trend';
import { METRIC_UNITS, wordingIn } from '../../../tests/support/vitals';
import { dateTicks } from './axes';

it('keeps the date labels clear of both ends of the axis', () => {
  const ticks = dateTicks(lastDays(30, '2026-04-30', 'UTC'), wordingIn(METRIC_UNITS));
  expect([...ticks.values()]).toEqual(['3 Apr', '11 Apr', '19 Apr', '27 Apr']);
});
