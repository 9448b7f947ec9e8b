import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { MEAL } from '../../core/bluetooth/glucose';
import { SFLOAT, toHex } from '../../core/bluetooth/packet';
import { bloodTests, localAgo, SyncRig, tests } from '../../tests/support/syncRig';
import { SimulatedLink } from './simulated/link';
import { storedRecord } from './simulated/packets';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('asking for records', () => {
  it('asks only for what is new, and never to delete', async () => {
    const rig = new SyncRig({ records: bloodTests(3) });
    await rig.sync();
    expect((await rig.sync()).readings).toEqual([]);
    rig.meter.profile.records = bloodTests(5);
    expect((await rig.sync()).report.summary).toMatchObject({ readings: 2, complete: true, restarted: false });
    expect(rig.values()).toEqual([100, 101, 102, 103, 104]);
    expect(rig.meter.requests.map(toHex)).toEqual([
      '0401',
      '0101',
      '0403010200',
      '0103010200',
      '0403010200',
      '0103010200',
    ]);
  });

  it('takes an empty meter as a normal sync', async () => {
    const { report } = await new SyncRig({ records: [] }).sync();
    expect(report).toMatchObject({ checkpoint: null, summary: { readings: 0, complete: true } });
  });

  it.each([
    ['never sends the closing indication', { closing: 'never' }],
    ['sends the closing indication ahead of the last record', { closing: 'overtaking' }],
    ['cannot count its records', { requests: 'no_count' }],
    ['can neither count nor close', { requests: 'no_count', closing: 'never' }],
    ['refuses a range of sequence numbers', { requests: 'no_range' }],
    ['ignores the range and sends everything', { requests: 'ignores_range' }],
    ['sends its whole memory unasked', { requests: 'unasked' }],
    ['fails three connections with status 133', { failedConnections: 3 }],
    ['refuses everything until its PIN is entered', { unbondedOperations: 6 }],
    ['refuses requests until the subscriptions are active', { earlyRequests: 3 }],
    ['drops the link in the middle, twice', { dropsAfter: [4, 4] }],
    ['loses a record on the way', { losesRecords: [1] }],
    ['loses another record when asked again', { losesRecords: [1, 2] }],
    ['loses a record, and then the link', { losesRecords: [1], dropsAfter: [11] }],
    ['loses a record in a transfer that breaks off', { losesRecords: [1], dropsAfter: [3] }],
    ['loses its first record in a transfer that breaks off', { losesRecords: [0], dropsAfter: [3] }],
    ['loses a record and cannot count', { losesRecords: [1], requests: 'no_count' }],
  ] as const)('reads each record once from a meter that %s', async (_, profile) => {
    const rig = new SyncRig({ ...structuredClone(profile as object), records: bloodTests(4) });
    expect((await rig.sync()).report.summary).toMatchObject({ readings: 4, complete: true });
    rig.meter.profile.records = bloodTests(6);
    await rig.sync();
    expect(rig.values()).toEqual([100, 101, 102, 103, 104, 105]);
  });

  it('gets past the numbers that a meter skips, though each transfer breaks off', async () => {
    const records = bloodTests(12).filter((_, sequence) => sequence % 2);
    const rig = new SyncRig({ records, dropsAfter: Array(20).fill(6) });
    await rig.sync();
    await rig.sync();
    expect(rig.values()).toEqual([101, 103, 105, 107, 109, 111]);
  });

  it('reads a meter that starts at 1, cannot count, and hangs up after each transfer', async () => {
    const rig = new SyncRig({ records: bloodTests(5).slice(1), requests: 'no_count', dropsAfter: Array(20).fill(10) });
    await rig.sync();
    expect(rig.values()).toEqual([101, 102, 103, 104]);
  });

  it('gets through a meter that starts at 1 and allows one short connection a sync', async () => {
    const rig = new SyncRig({ records: bloodTests(9).slice(1), dropsAfter: Array(20).fill(11) });
    for (let sync = 0; sync < 3; sync++) {
      rig.meter.profile.failedConnections = 3;
      await rig.sync().catch((error) => expect(error.problem).toBe('link_lost'));
    }
    expect(rig.values()).toEqual([101, 102, 103, 104, 105, 106, 107, 108]);
  });

  it('does not take a record lost beside a skipped number for part of that gap', async () => {
    const records = bloodTests(10).filter((_, sequence) => sequence !== 1 && sequence !== 4);
    const rig = new SyncRig({ records, dropsAfter: [11, 9], losesRecords: [-1, 3] });
    await rig.sync();
    expect(rig.values()).toEqual([100, 102, 103, 105, 106, 107, 108, 109]);
  });

  it('reads a record that the meter repeats once', async () => {
    const rig = new SyncRig({ records: [...bloodTests(2), ...bloodTests(3)] });
    await rig.sync();
    expect(rig.values()).toEqual([100, 101, 102]);
  });

  it.each([1, 5])('reads everything again after a sequence reset that leaves %i records', async (count) => {
    const rig = new SyncRig({ records: bloodTests(3) });
    await rig.sync();
    rig.meter.profile.records = tests(...Array.from({ length: count }, () => ({ result: 150 })));
    expect((await rig.sync()).report.summary).toMatchObject({ readings: count, restarted: true });
    expect(new Set(rig.stored.map(({ seqKey }) => seqKey)).size).toBe(3 + count);
    expect((await rig.sync()).report.summary).toMatchObject({ readings: 0, restarted: false });
  });

  it('follows a meter that numbers its newest record 0', async () => {
    const newestFirst = (count: number) =>
      tests(
        ...Array.from({ length: count }, (_, age) => ({
          baseTime: localAgo(100 - count + age),
          result: 99 + count - age,
        })),
      );
    const rig = new SyncRig({ maker: 'TaiDoc', records: newestFirst(2) });
    await rig.sync();
    rig.meter.profile.records = newestFirst(4);
    await rig.sync();
    expect(rig.values()).toEqual([100, 101, 102, 103]);
  });

  it('passes over the false HI of a full meter, which would hide every later test', async () => {
    const falseHigh = storedRecord({
      sequence: 999,
      baseTime: '2037-01-01T00:00:00',
      result: { sfloat: SFLOAT.plusInfinity },
    });
    const rig = new SyncRig({ records: [...bloodTests(2), falseHigh], requests: 'ignores_range' });
    await rig.sync();
    rig.meter.profile.records = [...bloodTests(3), falseHigh];
    await rig.sync();
    expect(rig.values()).toEqual([100, 101, 102]);
  });

  it('keeps a HI from a meter whose clock says 2037', async () => {
    const rig = new SyncRig({
      records: tests({ baseTime: '2036-12-31T20:00:00' }, { baseTime: '2037-01-01T08:00:00', result: 601 }),
    });
    await rig.sync();
    expect(rig.values()).toEqual([100, 600]);
  });

  it('reads 1,000 records and shows their progress', async () => {
    const rig = new SyncRig({ records: bloodTests(1000) });
    await rig.sync();
    expect(rig.stored).toHaveLength(1000);
    expect(rig.progress.at(-1)).toEqual({ step: 'receiving', received: 1000, expected: 1000 });
  });
});

describe('a sync that cannot go on', () => {
  it.each([
    [{ failedConnections: 9 }, 'link_lost'],
    [{ unbondedOperations: 99 }, 'not_bonded'],
    [{ serial: 'Serial Number', advertisedName: 'Meter' }, 'no_identity'],
  ])('names the cause with %j', async (profile, problem) => {
    await expect(new SyncRig({ ...profile, records: bloodTests(1) }).sync()).rejects.toMatchObject({ problem });
  });

  it('asks nothing of another meter', async () => {
    const rig = new SyncRig({ serial: '777', records: bloodTests(1) });
    await expect(rig.sync()).rejects.toMatchObject({ problem: 'other_meter' });
    expect(rig.meter.requests).toEqual([]);
  });

  it('touches nothing, which could raise a PIN dialog, when cancelled while connecting', async () => {
    const rig = new SyncRig({ records: bloodTests(1) });
    const read = vi.spyOn(SimulatedLink.prototype, 'read');
    const caretaker = new AbortController();
    const syncing = rig.sync(caretaker.signal);
    caretaker.abort();
    await expect(syncing).rejects.toMatchObject({ problem: 'cancelled' });
    expect(read).not.toHaveBeenCalled();
  });

  it('keeps what came before it was cancelled', async () => {
    const rig = new SyncRig({ records: bloodTests(10), packetMs: 10 });
    const caretaker = new AbortController();
    setTimeout(() => caretaker.abort(), 85);
    expect((await rig.sync(caretaker.signal)).report.summary).toMatchObject({ readings: 3, complete: false });
    expect(rig.meter.requests).toHaveLength(2);
  });

  it('keeps what came before Bluetooth was switched off, and resumes there', async () => {
    const rig = new SyncRig({ records: bloodTests(10), packetMs: 10 });
    setTimeout(() => rig.radio.setState('off'), 85);
    expect((await rig.sync()).report.summary).toMatchObject({ readings: 3, complete: false });
    rig.radio.setState('ready');
    expect((await rig.sync()).report.summary).toMatchObject({ readings: 7, complete: true });
  });
});

it('a sync cut at any packet and then repeated stores each reading exactly once', async () => {
  const anyTest = fc.record({
    meal: fc.constantFrom(undefined, MEAL.before, MEAL.ketone),
    offsetMinutes: fc.constantFrom(0, 60),
  });
  const anyProfile = fc.record({
    contexts: fc.constantFrom('following', 'early', 'after_closing', 'reversed'),
    closing: fc.constantFrom('last', 'overtaking', 'never'),
    requests: fc.constantFrom('all', 'no_count', 'no_range', 'ignores_range', 'unasked'),
    dropsAfter: fc.array(fc.nat(18), { maxLength: 9 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(anyTest, { minLength: 1, maxLength: 8 }), anyProfile, async (changes, profile) => {
      const dropsAfter = [...profile.dropsAfter];
      const rig = new SyncRig({ ...profile, dropsAfter, records: tests(...changes) });
      while (dropsAfter.length > 0) await rig.sync().catch((error) => expect(error.problem).toBe('link_lost'));
      await rig.sync();
      const expected = changes.flatMap(({ meal }, index) =>
        meal === MEAL.ketone ? [] : [[100 + index, meal ? 'pre-meal' : null]],
      );
      expect(rig.stored.map(({ value1, context }) => [value1, context])).toEqual(expected);
    }),
    { numRuns: 400 },
  );
});
