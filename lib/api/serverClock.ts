import { SECOND, toInstant, type Instant } from '../../core/time/instants';

/** Below the server's 60 seconds of tolerance, so a clock that has jumped unnoticed cannot get an entry refused. */
const TRUSTED_FOR = 45 * SECOND;
const SMALLEST_JUMP = 2 * SECOND;

export interface ClockState {
  offset: number;
  /** The corrected time when this was saved, in epoch milliseconds. */
  reached: number;
}

export interface DeviceTime {
  wall(): number;
  /** Never set by anyone, but it stands still while the device sleeps. */
  steady(): number;
}

/** The device's clock, corrected by the server's. */
export class ServerClock {
  /** Milliseconds to add to the device's clock. */
  offset = 0;
  onCorrected: () => void = () => undefined;
  private comparedAt = -Infinity;
  private last: { wall: number; steady: number };

  constructor(private readonly device: DeviceTime = { wall: () => Date.now(), steady: () => performance.now() }) {
    this.last = { wall: device.wall(), steady: device.steady() };
  }

  now = (): Instant => toInstant(this.deviceTime() + this.offset);

  /** Reads the device's clock, and makes up for its having been set back. A jump forward looks like sleep. */
  deviceTime(): number {
    const reading = { wall: this.device.wall(), steady: this.device.steady() };
    const setBackBy = Math.round(reading.steady - this.last.steady - (reading.wall - this.last.wall));
    this.last = reading;
    if (setBackBy > SMALLEST_JUMP) this.correct(this.offset + setBackBy);
    return reading.wall;
  }

  /** The server told its time at some moment since `askedAt`, by the device's clock. */
  compare(serverTime: Instant, askedAt: number): void {
    const told = Date.parse(serverTime);
    if (Number.isNaN(told)) return;
    this.comparedAt = this.deviceTime();
    const least = told - this.comparedAt;
    if (this.offset < least || this.offset > told - askedAt) this.correct(least);
  }

  get recentlyCompared(): boolean {
    return Math.abs(this.device.wall() - this.comparedAt) < TRUSTED_FOR;
  }

  get state(): ClockState {
    return { reached: this.deviceTime() + this.offset, offset: this.offset };
  }

  /** Time resumes no earlier than it had reached, even when a flat battery has reset the device's clock. */
  restore({ offset, reached }: ClockState): void {
    if (this.comparedAt === -Infinity) this.correct(Math.max(offset, reached - this.deviceTime()));
  }

  private correct(offset: number): void {
    const noticeable = Math.abs(offset - this.offset) > SMALLEST_JUMP;
    this.offset = offset;
    if (noticeable) this.onCorrected();
  }
}
