import { expect, it } from 'vitest';
import { patientRow, START, stored } from '../../tests/support/vitals';
import { MINUTE } from '../time/instants';
import { nextAfter, stopsOf, type Round } from './round';

const round: Round = {
  staffId: 'me',
  metric: 'glucose',
  context: 'fasting',
  everyone: false,
  startedAt: START,
  taken: {},
  skipped: [],
  currentId: null,
};

it('visits my patients in room order, without those who are away', () => {
  const patients = [
    patientRow('Ten', '10'),
    patientRow('Two', '2'),
    patientRow('Away', '3', { away: true }),
    patientRow('Theirs', '4', { caretakerIds: ['other'] }),
  ];
  const names = (options) => stopsOf({ ...round, ...options }, patients).map(({ patient }) => patient.name);
  expect(names({})).toEqual(['Two', 'Ten']);
  expect(names({ everyone: true })).toEqual(['Two', 'Theirs', 'Ten']);
});

it('passes those who are done or skipped, and comes round to those who are left', () => {
  const stops = stopsOf({ ...round, skipped: ['C'] }, [
    patientRow('A', '1', { latestGlucose: stored('glucose', 100, -MINUTE) }),
    patientRow('B', '2', { latestGlucose: stored('glucose', 100, MINUTE) }),
    patientRow('C', '3'),
    patientRow('D', '4'),
  ]);
  expect([null, 'A', 'D'].map((id) => nextAfter(stops, id))).toEqual(['A', 'D', 'A']);
  expect(nextAfter(stops.slice(1), 'D')).toBeNull();
});

it('does not count a glucose towards a round of weights', () => {
  const weight = stored('weight', 70, MINUTE);
  const patients = [patientRow('A', '1', { latestGlucose: stored('glucose', 100, MINUTE) }), patientRow('B', '2')];
  const stops = stopsOf({ ...round, metric: 'weight', taken: { B: weight } }, patients);
  expect(stops.map(({ reading }) => reading)).toEqual([null, weight]);
});
