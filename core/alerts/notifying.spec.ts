import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { after, MINUTE } from '../time/instants';
import { BURST, planNotifications, type Listener, type Told } from './notifying';

const NOW = '2031-05-06T10:00:00.000Z';
const me: Listener = { staffId: 'me', mutedKinds: [], knowsOf: () => false, burst: [] };
const alert = (id: string, fields = {}): any => ({
  id,
  kind: 'vital_low',
  urgent: false,
  recipientIds: ['me'],
  createdAt: NOW,
  sentAt: NOW,
  ...fields,
});
const singles = (open: any[], listener = {}, told: Told = {}) =>
  planNotifications(open, told, { ...me, ...listener }).single.map(({ id }) => id);

describe('planning notifications', () => {
  it('tells only recipients, and never mutes an urgent alert', () => {
    const open = [
      alert('muted'),
      alert('urgent', { urgent: true }),
      alert('other', { urgent: true, recipientIds: [] }),
    ];
    expect(singles(open, { mutedKinds: ['vital_low'] })).toEqual(['urgent']);
  });

  it('spares the author a second notification, until the alert escalates', () => {
    const own = alert('own', { authorId: 'me', urgent: true });
    expect(singles([own])).toEqual(['own']);
    expect(singles([own], { knowsOf: () => true })).toEqual([]);
    expect(singles([{ ...own, sentAt: after(NOW, 5 * MINUTE) }], { knowsOf: () => true })).toEqual(['own']);
  });

  it('sums up a flood without hiding an urgent alert in it', () => {
    const open = [...Array.from({ length: 40 }, (_, n) => alert(`${n}`)), alert('fall', { urgent: true })];
    const { single, summary } = planNotifications(open, {}, me);
    expect(single.map(({ id }) => id)).toEqual(['0', '1', '2', 'fall']);
    expect(summary).toHaveLength(37);
    expect(singles([alert('next')], { burst: single })).toEqual([]);
  });

  it('tells of each sending exactly once, and quiets what has closed', () => {
    const state = fc.record({ urgent: fc.boolean(), escalations: fc.nat(2) });
    const snapshot = fc.dictionary(fc.nat(20).map(String), state, { maxKeys: 15 });
    const property = fc.property(fc.array(snapshot), (snapshots) => {
      let told: Told = {};
      for (const states of snapshots) {
        const open = Object.entries(states).map(([id, { urgent, escalations }]) =>
          alert(id, { urgent, sentAt: after(NOW, escalations * 5 * MINUTE) }),
        );
        const plan = planNotifications(open, told, me);
        const news = open.filter(({ id, sentAt }) => sentAt > (told[id]?.sentAt ?? ''));
        expect([...plan.single, ...plan.summary]).toEqual(expect.arrayContaining(news));
        expect(news).toEqual(expect.arrayContaining(plan.single));
        expect(plan.single.length).toBeLessThanOrEqual(BURST.urgent + BURST.ordinary);
        expect(plan.quiet).toEqual(Object.keys(told).filter((id) => !(id in states)));
        told = plan.told;
        expect(planNotifications(open, told, me)).toEqual({ told, single: [], summary: [], quiet: [] });
      }
    });
    fc.assert(property);
  });
});
