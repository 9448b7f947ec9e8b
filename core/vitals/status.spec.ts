import { expect, it } from 'vitest';
import { patientRow, START, stored } from '../../tests/support/vitals';
import { after, DAY, MINUTE } from '../time/instants';
import { DEFAULT_LIMITS } from './limits';
import { isStale, latestOf, likelySlip, recheckDueAt, statusOf } from './status';

it('does not call a weight steady when there is none to compare it with', () => {
  const level = (history) => statusOf(stored('weight', 70), DEFAULT_LIMITS, history).level;
  expect([level([]), level([stored('weight', 71, -DAY)])]).toEqual(['unjudged', 'inRange']);
});

it('names both ends of a pressure that is outside at both', () => {
  expect(statusOf(stored('bp', 215, 0, { value2: 55 }), DEFAULT_LIMITS)).toEqual({ level: 'mixed', urgent: true });
});

it('lets a glucose go stale after a day, and a weight much later', () => {
  expect([DAY, DAY + 1].map((age) => isStale(stored('glucose', 100), after(START, age)))).toEqual([false, true]);
  expect(isStale(stored('weight', 70), after(START, 20 * DAY))).toBe(false);
});

it('passes over a reading entered in error when finding the latest', () => {
  const valid = stored('glucose', 100);
  const others = [stored('glucose', 50, MINUTE, { retractedAt: START }), stored('weight', 70, DAY)];
  expect(latestOf([...others, valid, stored('glucose', 90, -DAY)], 'glucose')).toBe(valid);
});

const withGlucose = (value: number, fields = {}) =>
  patientRow('Test Patient', '1', { latestGlucose: stored('glucose', value), ...fields });

it('asks for a recheck 15 minutes after a low, and after nothing else', () => {
  const due = [69, 70, 300].map((value) => recheckDueAt(withGlucose(value)));
  expect(due).toEqual([after(START, 15 * MINUTE), null, null]);
});

it('drops the recheck of a patient who has left since the low, but not of one measured while marked away', () => {
  const due = [MINUTE, -DAY].map((offset) =>
    recheckDueAt(withGlucose(60, { away: true, absences: [{ from: after(START, offset), to: null }] })),
  );
  expect(due).toEqual([null, after(START, 15 * MINUTE)]);
});

it('doubts a weight more than 5 kg from the one before it', () => {
  const last = stored('weight', 70.1, -30 * DAY);
  const history = [last, stored('weight', 90, DAY)];
  const doubted = [65, 65.1, 75.1, 170].map((value) => likelySlip(stored('weight', value), history));
  expect(doubted).toEqual([last, null, null, last]);
});
