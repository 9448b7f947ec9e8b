import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { MEAL, STATUS_BIT } from '../../core/bluetooth/glucose';
import { SFLOAT, toHex } from '../../core/bluetooth/packet';
import { bloodTests, localAgo, NOW, SyncRig } from '../../tests/support/syncRig';
import { SimulatedLink } from './simulated/link';
import { storedRecord, type MeterTest } from './simulated/packets';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const tests = (...changes: Partial<MeterTest>[]) =>
  changes.map((change, sequence) =>
    storedRecord({ sequence, baseTime: localAgo(300 - sequence), result: 100 + sequence, ...change }),
  );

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
  ] as const)('reads each record once from a meter that %s', async (_, profile) => {
    const rig = new SyncRig({ ...structuredClone(profile as object), records: bloodTests(4) });
    expect((await rig.sync()).report.summary).toMatchObject({ readings: 4, complete: true });
    rig.meter.profile.records = bloodTests(6);
    await rig.sync();
    expect(rig.values()).toEqual([100, 101, 102, 103, 104, 105]);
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

describe('what a record becomes', () => {
  const meals = tests({ meal: MEAL.fasting }, { meal: MEAL.ketone, result: 40 }, {}, { meal: MEAL.bedtime });

  it.each(['following', 'early', 'after_closing', 'reversed', 'missing_once'] as const)(
    'joins contexts that are %s',
    async (contexts) => {
      const { readings, report } = await new SyncRig({ records: meals, contexts }).sync();
      expect(readings.map(({ value1, context }) => [value1, context])).toEqual([
        [100, 'fasting'],
        [102, null],
        [103, 'random'],
      ]);
      expect(report.summary.ketones).toBe(1);
    },
  );

  it('keeps a reading whose context never comes', async () => {
    const { readings } = await new SyncRig({ records: tests({ meal: MEAL.after }), contexts: 'missing' }).sync();
    expect(readings).toMatchObject([{ value1: 100, context: null }]);
  });

  it('counts control tests and failed tests, and stores neither', async () => {
    const controls = [{ sample: 0x1a }, { sample: 0x41 }];
    const failures = [
      { statusBits: [STATUS_BIT.sampleTooSmall] },
      { result: { sfloat: SFLOAT.nan } },
      { result: { sfloat: 0xffff } },
      { result: { sfloat: 0x001e } },
    ];
    const truncated = { measurement: '0b0700' };
    const { report } = await new SyncRig({ records: [...tests(...controls, ...failures, {}), truncated] }).sync();
    expect(report.summary).toMatchObject({ readings: 1, controls: 2, failed: 5 });
  });

  it.each([
    ['an infinity', { result: { sfloat: SFLOAT.plusInfinity } }, { result: { sfloat: SFLOAT.minusInfinity } }],
    ['a status bit', { statusBits: [STATUS_BIT.tooHigh] }, { statusBits: [STATUS_BIT.tooLow] }],
    [
      'an infinity with the opposite status bit',
      { result: { sfloat: SFLOAT.plusInfinity }, statusBits: [STATUS_BIT.tooLow] },
      { result: { sfloat: SFLOAT.minusInfinity }, statusBits: [STATUS_BIT.tooHigh] },
    ],
    ['a figure past the range', { result: 601 }, { result: 9 }],
  ])('reads HI and LO sent as %s', async (_, high, low) => {
    const { readings } = await new SyncRig({ records: tests(high, low, { result: 600 }, { result: 20 }) }).sync();
    expect(readings.map(({ value1, beyondRange }) => [value1, beyondRange])).toEqual([
      [600, 'high'],
      [20, 'low'],
      [600, null],
      [20, null],
    ]);
  });

  it('learns of a low battery from the newest record where there is no battery service', async () => {
    const { report } = await new SyncRig({
      records: tests({}, { statusBits: [STATUS_BIT.batteryLow] }),
      batteryPct: null,
    }).sync();
    expect(report).toMatchObject({ batteryPct: null, batteryLow: true, summary: { readings: 2 } });
  });
});

describe("a record's time", () => {
  const timesOf = async (profile: ConstructorParameters<typeof SyncRig>[0]) =>
    (await new SyncRig(profile).sync()).readings.map(({ takenAt, timeUncertain }) => [
      Math.round((Date.parse(NOW) - Date.parse(takenAt)) / 60_000),
      timeUncertain,
    ]);
  const ago = (...minutes: number[]) => tests(...minutes.map((each) => ({ baseTime: localAgo(each) })));

  it('includes the offset, which carries over to records that omit it', async () => {
    const records = tests({ offsetMinutes: 120 }, {}, { offsetMinutes: -60 }, {});
    expect(await timesOf({ records, clock: 'in_glucose_service' })).toEqual([
      [180, false],
      [179, false],
      [358, false],
      [357, false],
    ]);
  });

  it('is trusted from a clock that is a few minutes fast, but never later than the sync', async () => {
    expect(await timesOf({ records: ago(90, -4), clockAheadMinutes: 4 })).toEqual([
      [90, false],
      [0, false],
    ]);
  });

  it.each([-60, 17 * 1440])('is corrected and flagged when the clock is %i minutes ahead', async (ahead) => {
    expect(await timesOf({ records: ago(90 - ahead, 2 - ahead), clockAheadMinutes: ahead })).toEqual([
      [90, true],
      [2, true],
    ]);
  });

  it('is capped and flagged when it is in the future or no date at all, in the order of the tests', async () => {
    const { readings } = await new SyncRig({
      records: tests({ baseTime: localAgo(-9000) }, { baseTime: null }),
    }).sync();
    expect(readings).toMatchObject([{ timeUncertain: true }, { timeUncertain: true, takenAt: NOW }]);
    expect(Date.parse(NOW) - Date.parse(readings[0]!.takenAt)).toBe(1);
  });

  it('is flagged by the time-fault bit and by a clock that is not set', async () => {
    expect(await timesOf({ records: tests({ statusBits: [STATUS_BIT.timeFault] }, {}) })).toEqual([
      [300, true],
      [299, false],
    ]);
    expect(await timesOf({ records: ago(30), clock: 'unset' })).toEqual([[30, true]]);
  });

  it('is trusted from a meter with no clock service only while its newest record is recent', async () => {
    expect(await timesOf({ records: ago(5000, 3), clock: 'absent' })).toEqual([
      [5000, false],
      [3, false],
    ]);
    expect(await timesOf({ records: ago(5000, 4000), clock: 'absent' })).toEqual([
      [5000, true],
      [4000, true],
    ]);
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
