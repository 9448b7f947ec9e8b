import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { MEAL, STATUS_BIT } from '../../core/bluetooth/glucose';
import { SFLOAT } from '../../core/bluetooth/packet';
import { localAgo, NOW, SyncRig, tests } from '../../tests/support/syncRig';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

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
    const records = tests({ offsetMinutes: -60 }, {}, { offsetMinutes: 120 }, {});
    expect(await timesOf({ records, clock: 'in_glucose_service' })).toEqual([
      [360, false],
      [359, false],
      [178, false],
      [177, false],
    ]);
  });

  it.each([
    ['reset by a year', { records: ago(900, 365 * 1440 + 2), clockAheadMinutes: -365 * 1440 }],
    ['set back by an hour', { records: ago(40, 90) }],
    ['a few minutes fast', { records: ago(-3, -4), clockAheadMinutes: 4 }],
  ])('keeps the last test the latest when the clock was %s', async (_, profile) => {
    const [older, newer] = (await new SyncRig(profile).sync()).readings;
    expect(older!.takenAt < newer!.takenAt && newer!.takenAt <= NOW).toBe(true);
  });

  it.each([
    [15, true],
    [-60, true],
    [17 * 1440, false],
  ])('with the clock %i minutes ahead at a first sync, is fit for rules: %s', async (ahead, timeCorrected) => {
    const { readings } = await new SyncRig({ records: ago(90 - ahead), clockAheadMinutes: ahead }).sync();
    expect(readings).toMatchObject([{ timeUncertain: true, timeCorrected }]);
  });

  it('is that of the sync when an unset clock dates a new test before the last sync', async () => {
    const rig = new SyncRig({ records: [], clock: 'unset' });
    await rig.sync();
    rig.meter.profile.records = tests({ baseTime: '2015-01-01T00:05:00' });
    expect((await rig.sync()).readings).toMatchObject([{ takenAt: NOW, timeUncertain: true, timeCorrected: false }]);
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
