import { wordingFor } from '../../core/languages/wording';
import { MAX_REMINDERS } from '../../core/medicines/reminders';
import { after, MINUTE, toInstant } from '../../core/time/instants';
import { ReminderKeeper } from '../../lib/reminders/keeper';
import { aMark, anOrder } from '../support/medicines';

const { phone } = jest.requireMock('expo-notifications');
const facility: any = { timeZone: 'America/New_York', formerZones: [] };
const wording = wordingFor('en', facility);
const patients = [{ id: 'patient', room: '12', absences: [] }];

/** Time only moves forward in this file, since the app's clock makes up for one that is set back. */
function updateAt(keeper: ReminderKeeper, now: string, orders: any[], marks: any[] = []) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(now));
  return keeper.update({ patients, orders, marks }, facility, wording, now);
}
const pendingTimes = () =>
  [...phone.pending.values()].map(({ trigger }) => toInstant(trigger.date).slice(5, 16)).sort();

it('reminds at the first valid minute on the night the clocks go forward', async () => {
  await updateAt(new ReminderKeeper(), '2031-03-07T17:00:00.000Z', [anOrder({ times: ['02:30'] })]);
  expect(pendingTimes().slice(0, 3)).toEqual(['03-08T07:30', '03-09T07:00', '03-10T06:30']);
});

it('reminds once on the night the clocks go back, and drops what an earlier run left', async () => {
  await updateAt(new ReminderKeeper(), '2031-10-31T17:00:00.000Z', [anOrder({ times: ['01:30'] })]);
  expect(pendingTimes().slice(0, 3)).toEqual(['11-01T05:30', '11-02T05:30', '11-03T06:30']);
});

it('rolls on as time passes, leaves a late alarm pending, and clears the tray once the dose is marked', async () => {
  const keeper = new ReminderKeeper();
  const orders = [anOrder({ times: ['08:00', '12:00', '16:00', '20:00'] })];
  const eight = '2031-12-01T13:00:00.000Z';
  await updateAt(keeper, '2031-12-01T12:00:00.000Z', orders);
  expect(phone.pending.size).toBe(MAX_REMINDERS);

  await updateAt(keeper, after(eight, MINUTE), orders);
  expect(phone.pending.size).toBe(MAX_REMINDERS + 1);
  expect(phone.sounded).toEqual([]);

  const id = `dose/${eight}`;
  phone.shown.set(id, phone.pending.get(id));
  phone.pending.delete(id);
  await updateAt(keeper, after(eight, 2 * MINUTE), orders);
  expect(phone.shown.has(id)).toBe(true);
  await updateAt(keeper, after(eight, 3 * MINUTE), orders, [aMark(orders[0]!, eight)]);
  expect(phone.shown.size).toBe(0);
});
