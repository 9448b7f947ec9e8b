import { describe, expect, it } from 'vitest';
import { listDoses } from '../../core/medicines/doses';
import { periodOfDays } from '../../core/time/zones';
import { aMark, anOrder, inMay } from '../../tests/support/medicines';
import { agendaOf, EARLIER } from './agenda';

const patients: any[] = ['a', 'b', 'c', 'd', 'e'].map((id) => ({ id, absences: [] }));
const orders = patients.map(({ id }) => anOrder({ patientId: id, times: ['08:00', '18:00'] }));
const now = inMay(6, '12:00');
const visit: any = { event: { id: 'visit' }, start: inMay(6, '15:00'), end: inMay(6, '16:00') };

function rows({ given = 5, span = 'day', toggled = [] }: any) {
  const period = periodOfDays('2031-05-06', span === 'day' ? 1 : 2, 'UTC');
  const marks = orders.slice(0, given).map((order) => aMark(order, inMay(6, '08:00')));
  const doses = listDoses({ patients, orders, marks }, period, { timeZone: 'UTC' }, now);
  const frame = { patients, from: period.from, timeZone: 'UTC', span, toggled, now: span === 'day' ? now : undefined };
  return agendaOf({ ...frame, doses, occurrences: [visit] })
    .map((item) =>
      item.kind === 'doses' ? item.patient.id : item.kind === 'slot' ? item.dueAt.slice(11, 16) : item.kind,
    )
    .join(' ');
}

describe('the agenda', () => {
  it('opens at the present, with events among the doses', () => {
    expect(rows({})).toBe('earlier event 18:00 a b c d e');
    expect(rows({ toggled: [EARLIER] })).toBe('earlier 08:00 a b c d e event 18:00 a b c d e');
  });

  it('keeps a few missed doses in view, and folds many', () => {
    expect(rows({ given: 4 })).toBe('earlier 08:00 e event 18:00 a b c d e');
    expect(rows({ given: 0 })).toBe('earlier event 18:00 a b c d e');
  });

  it('shows a week by day, opening a time on request', () => {
    expect(rows({ span: 'week', toggled: [inMay(7, '08:00')] })).toBe(
      'day 08:00 event 18:00 day 08:00 a b c d e 18:00',
    );
  });
});
