import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { aChangeOf, aMark, anOrder, inMay } from '../../tests/support/medicines';
import { after, before, DAY, HOUR, MINUTE } from '../time/instants';
import { addDays, periodOfDays } from '../time/zones';
import { listDoses, shareGiven } from './doses';
import { namesTime } from './dueTimes';
import { historyOf } from './history';
import { currentOrders } from './orders';

const UTC = { timeZone: 'UTC' };
const present = [{ id: 'patient', absences: [] }];
const days = (count: number) => periodOfDays('2031-05-06', count, 'UTC');

function doses(
  orders: any[],
  now: string,
  { marks = [], patients = present, period = days(1), facility = UTC }: any = {},
) {
  return listDoses({ patients, orders, marks }, period, facility, now);
}
const brief = (list: ReturnType<typeof doses>) => list.map(({ dueAt, status }) => `${dueAt.slice(8, 16)} ${status}`);

describe('a dose', () => {
  const order = anOrder();
  const dueAt = inMay(6, '08:00');

  it('is due until 60 minutes have passed, and then missed', () => {
    expect(doses([order], inMay(6, '08:59'))[0]!.status).toBe('due');
    expect(doses([order], inMay(6, '09:00'))[0]!.status).toBe('missed');
  });

  it('counts as given when anyone gave it, and otherwise takes the latest mark', () => {
    const refused = aMark(order, dueAt, { status: 'refused' });
    const given = aMark(order, dueAt, { at: inMay(6, '08:10') });
    const skipped = aMark(order, dueAt, { status: 'skipped', at: inMay(6, '08:20') });
    expect(doses([order], dueAt, { marks: [skipped, given, refused] })[0]!.mark).toBe(given);
    expect(doses([order], dueAt, { marks: [skipped, refused] })[0]!.mark).toBe(skipped);
  });

  it('ignores a mark entered in error', () => {
    const marks = [aMark(order, dueAt, { retractedAt: dueAt })];
    expect(brief(doses([order], inMay(6, '10:00'), { marks }))).toEqual(['06T08:00 missed']);
  });

  it('does not fall due before the entry, unless it was still owed', () => {
    const enteredAt = inMay(6, '14:00');
    const late = anOrder({ times: ['08:00', '20:00'], enteredAt });
    expect(brief(doses([late], enteredAt))).toEqual(['06T20:00 due']);
    expect(brief(doses([{ ...late, owedAt: enteredAt }], enteredAt))).toEqual(['06T14:00 due', '06T20:00 due']);
  });

  it('keeps to the weekdays and to both dates, which are included', () => {
    const weekly = anOrder({ weekdays: [2, 4], startDate: '2031-05-08', endDate: '2031-05-15' });
    expect(doses([weekly], dueAt, { period: days(21) }).map((dose) => dose.dueAt.slice(8, 10))).toEqual([
      '08',
      '13',
      '15',
    ]);
  });

  it('does not fall due during a time away, even after the return', () => {
    const patients = [{ id: 'patient', absences: [{ from: inMay(6, '12:00'), to: inMay(8, '08:00') }] }];
    expect(brief(doses([order], inMay(9, '00:00'), { patients, period: days(3) }))).toEqual([
      '06T08:00 missed',
      '08T08:00 missed',
    ]);
  });

  it('is withdrawn by a stop while it waits, but stays missed once it was', () => {
    expect(doses([{ ...order, stoppedAt: inMay(6, '08:30') }], inMay(6, '12:00'))).toEqual([]);
    expect(brief(doses([{ ...order, stoppedAt: inMay(6, '09:00') }], inMay(6, '12:00')))).toEqual(['06T08:00 missed']);
  });

  it('stays listed when it was marked after its order stopped', () => {
    const stopped = { ...order, stoppedAt: inMay(6, '06:00') };
    expect(brief(doses([stopped], dueAt, { marks: [aMark(order, dueAt)] }))).toEqual(['06T08:00 given']);
  });
});

describe('a changed order', () => {
  const former = anOrder({ times: ['08:00', '20:00'] });

  it('leaves past doses with the old order, also while the change waits in an outbox', () => {
    const changed = aChangeOf(former, { times: former.times, dose: '1 g', enteredAt: inMay(6, '12:00') });
    expect(doses([former, changed], inMay(6, '12:00')).map((dose) => dose.order.dose)).toEqual(['500 mg', '1 g']);
    expect(currentOrders([former, changed], inMay(6, '12:00'), 'UTC')).toEqual([changed]);
  });

  it('does not ask again for a dose that was given early', () => {
    const changed = aChangeOf(former, { times: former.times, enteredAt: inMay(6, '07:50') });
    const marks = [aMark(former, inMay(6, '08:00'), { at: inMay(6, '07:40') })];
    expect(brief(doses([former, changed], inMay(6, '10:00'), { marks }))).toEqual(['06T08:00 given', '06T20:00 due']);
  });

  it('has one history with its former order', () => {
    const changed = aChangeOf(former, { enteredAt: inMay(6, '07:00') });
    const marks = [
      aMark(former, inMay(5, '08:00')),
      aMark(former, inMay(5, '20:00'), { status: 'refused' }),
      aMark(changed, inMay(6, '08:00')),
    ];
    const history = historyOf(
      former.id,
      { patients: present, orders: [former, changed, anOrder()], marks },
      UTC,
      inMay(6, '12:00'),
    );
    expect(history).toHaveLength(14);
    expect(history.slice(-3).map((day) => day.status)).toEqual(['missed', 'refused', 'given']);
  });
});

describe('clocks', () => {
  const facility = { timeZone: 'America/New_York' };
  const night = (date: string, time: string) =>
    doses([anOrder({ times: [time] })], inMay(1, '00:00'), {
      facility,
      period: periodOfDays(date, 1, facility.timeZone),
    }).map((dose) => dose.dueAt);

  it('give a skipped time at the first valid minute, and a repeated time once', () => {
    expect(night('2031-03-09', '02:30')).toEqual(['2031-03-09T07:00:00.000Z']);
    expect(night('2031-11-02', '01:30')).toEqual(['2031-11-02T05:30:00.000Z']);
  });

  const zone = fc.constantFrom(
    'UTC',
    'America/Chicago',
    'Europe/Madrid',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Pacific/Auckland',
  );
  const time = fc.integer({ min: 0, max: 1439 }).map((minute) => new Date(minute * MINUTE).toISOString().slice(11, 16));
  const date = fc.integer({ min: 0, max: 365 }).map((day) => addDays('2031-01-01', day));

  it('give one dose a day in any zone, however the period is cut', () => {
    fc.assert(
      fc.property(zone, time, date, fc.integer({ min: 0, max: 6 * DAY }), (timeZone, at, first, cut) => {
        const orders = [anOrder({ times: [at] })];
        const { from, to } = periodOfDays(first, 7, timeZone);
        const within = (period: any) => doses(orders, from, { facility: { timeZone }, period });
        expect(within({ from, to })).toHaveLength(7);
        expect([...within({ from, to: after(from, cut) }), ...within({ from: after(from, cut), to })]).toEqual(
          within({ from, to }),
        );
      }),
    );
  });

  it('keep the past, and neither lose nor repeat a dose, when the facility changes zone', () => {
    fc.assert(
      fc.property(zone, zone, time, fc.integer({ min: 0, max: DAY }), (old, timeZone, at, offset) => {
        const until = after(inMay(10, '00:00'), offset);
        const order = anOrder({ times: [at], startDate: '2031-05-07', endDate: '2031-05-14' });
        const moved = { timeZone, formerZones: [{ timeZone: old, until }] };
        const period = { from: before(inMay(7, '00:00'), DAY), to: inMay(17, '00:00') };
        const planned = doses([order], until, { facility: { timeZone: old }, period });
        const marks = planned
          .filter((dose) => dose.dueAt <= after(until, HOUR))
          .map((dose) => aMark(order, dose.dueAt));
        const listed = doses([order], until, { facility: moved, period, marks });
        expect(listed).toHaveLength(8);
        expect(listed.filter((dose) => dose.status === 'missed')).toEqual([]);
        expect([...planned, ...listed].every((dose) => namesTime(order, dose.dueAt, moved))).toBe(true);
      }),
    );
  });
});

describe('the share given', () => {
  const order = anOrder();
  const of = (statuses: string[], fields = {}) =>
    shareGiven(statuses.map((status) => ({ order: { ...order, ...fields }, status })) as any);

  it('leaves out doses still due and as-needed ones', () => {
    expect(of(['given', 'given', 'given', 'refused', 'due'])).toMatchObject({
      given: 3,
      refused: 1,
      total: 4,
      percent: 75,
    });
    expect(of(['given'], { asNeeded: { minGapHours: 4, maxPerDay: 3 } }).percent).toBeNull();
  });

  it('never rounds a missed dose away', () => {
    expect(of([...Array(300).fill('given'), 'missed']).percent).toBe(99);
  });
});
