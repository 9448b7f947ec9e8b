import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { SFLOAT } from '../../core/bluetooth/packet';
import { inFakeTime, localAgo } from '../../tests/support/syncRig';
import { readInstrument, type InstrumentMetric } from './instruments';
import { pressurePacket, weightPacket } from './simulated/packets';
import { SimulatedRadio } from './simulated/radio';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function read(metric: InstrumentMetric, packets: string[], wanted = metric) {
  const radio = new SimulatedRadio(() => localAgo(0));
  radio.addInstrument(metric, 'Test instrument', packets);
  return inFakeTime(readInstrument(radio, wanted, { signal: new AbortController().signal, onProgress() {} }));
}

it('gives the newest of the results that a cuff has stored', async () => {
  expect(await read('bp', [pressurePacket(170, 95), pressurePacket(128, 76)])).toMatchObject({
    value1: 128,
    value2: 76,
  });
});

it('gives a weight in kg', async () => {
  expect(await read('weight', [weightPacket(68.25)])).toMatchObject({ value1: 68.25, value2: null });
});

it('does not pass off an older result when the newest measurement failed', async () => {
  const packets = [pressurePacket(170, 95), pressurePacket(SFLOAT.nan, SFLOAT.nan)];
  await expect(read('bp', packets)).rejects.toMatchObject({ problem: 'failed_measurement' });
});

it('gives up when only another kind of instrument is near', async () => {
  await expect(read('weight', [weightPacket(70)], 'bp')).rejects.toMatchObject({ problem: 'not_found' });
});
