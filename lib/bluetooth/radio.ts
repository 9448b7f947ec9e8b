import type { Characteristic } from '../../core/bluetooth/gatt';
import type { Advert } from '../../core/bluetooth/identity';

export const RADIO_OBSTACLES = ['off', 'denied', 'location_off', 'unsupported'] as const;
/** Why this phone cannot use Bluetooth at all. */
export type RadioObstacle = (typeof RADIO_OBSTACLES)[number];
export type RadioState = 'ready' | RadioObstacle;

export type RadioProblem =
  | RadioObstacle
  | 'not_found'
  | 'scan_failed'
  | 'link_lost'
  /** The PIN has not been entered yet, or was wrong. */
  | 'not_bonded'
  /** The instrument has dropped a bond that the phone still holds. */
  | 'bond_lost'
  /** The instrument turned down one read or write. */
  | 'refused'
  | 'own_protocol'
  | 'no_identity'
  | 'other_meter'
  | 'failed_measurement'
  | 'cancelled';

export class RadioError extends Error {
  constructor(
    readonly problem: RadioProblem,
    options?: ErrorOptions,
  ) {
    super(`Bluetooth: ${problem}`, options);
  }
}

export const hasProblem = (error: unknown, ...problems: RadioProblem[]): error is RadioError =>
  error instanceof RadioError && problems.includes(error.problem);

export const isObstacle = (problem: string | null): problem is RadioObstacle =>
  RADIO_OBSTACLES.includes(problem as RadioObstacle);

export type Stop = () => void;

/** A connection whose services have been discovered. Every failure is a `RadioError`. */
export interface Link {
  has: (characteristic: Characteristic) => boolean;
  read: (characteristic: Characteristic) => Promise<Uint8Array>;
  write: (characteristic: Characteristic, bytes: Uint8Array) => Promise<void>;
  /** Returns before the subscription is active. A lost link arrives as a failure. */
  subscribe: (
    characteristic: Characteristic,
    onPacket: (bytes: Uint8Array) => void,
    onFailure: (error: RadioError) => void,
  ) => Stop;
  close: () => Promise<void>;
}

/** All that the app needs of Bluetooth. It runs one scan at a time. */
export interface Radio {
  state: () => Promise<RadioState>;
  /** Shows the system's question, where there is one still to ask. */
  askPermission: () => Promise<void>;
  onStateChange: (listener: () => void) => Stop;
  /** With null for `services`, everything nearby is reported. */
  scan: (services: string[] | null, onSeen: (advert: Advert) => void, onFailure: (error: RadioError) => void) => Stop;
  connect: (address: string) => Promise<Link>;
  /** Null where there are no settings that could help. */
  openSettings: ((obstacle: RadioObstacle) => Promise<void>) | null;
}
