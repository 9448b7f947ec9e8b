import { describe, expect, it } from 'vitest';
import { after, DAY, HOUR, MINUTE, SECOND } from '../../core/time/instants';
import { ServerClock } from './serverClock';

const NOON = '2027-01-06T12:00:00.000Z';

function device(error: number) {
  const time = { wall: Date.parse(NOON) + error, steady: 0 };
  const clock = new ServerClock({ wall: () => time.wall, steady: () => time.steady });
  const pass = (ms: number) => Object.assign(time, { wall: time.wall + ms, steady: time.steady + ms });
  return { time, clock, pass };
}

describe('the corrected clock', () => {
  it.each([-DAY, 7 * MINUTE])('follows the server on a device that is %i ms out', (error) => {
    const { time, clock, pass } = device(error);
    clock.compare(NOON, time.wall);
    pass(HOUR);
    expect(clock.now()).toBe(after(NOON, HOUR));
  });

  it('is not pulled back by a slow answer', () => {
    const { time, clock, pass } = device(0);
    const askedAt = time.wall;
    pass(20 * SECOND);
    clock.compare(after(NOON, SECOND), askedAt);
    expect(clock.now()).toBe(after(NOON, 20 * SECOND));
  });

  it('counts the time that the device slept', () => {
    const { time, clock } = device(0);
    time.wall += HOUR;
    expect(clock.now()).toBe(after(NOON, HOUR));
  });

  it('keeps its correction through a restart', () => {
    const first = device(-HOUR);
    first.clock.compare(NOON, first.time.wall);
    const { clock, pass } = device(-HOUR);
    pass(DAY);
    clock.restore(first.clock.state);
    expect(clock.now()).toBe(after(NOON, DAY));
  });

  it('resumes where it was when the device has forgotten the date', () => {
    const { clock } = device(-9000 * DAY);
    clock.restore(device(0).clock.state);
    expect(clock.now()).toBe(NOON);
  });
});
