import type { Instant } from '../time/instants';
import type { Alert, AlertKind } from './schema';

/** How many of each get a notification of their own in one burst. One summary stands for the rest. */
export const BURST = { urgent: 5, ordinary: 3 };

/** What a device has done about each open alert's latest sending. */
export type Told = Record<string, { sentAt: Instant; as: 'single' | 'summary' | 'nothing' }>;

export interface Listener {
  staffId: string;
  mutedKinds: readonly AlertKind[];
  /** Whether this device has already warned of the entry behind it, before it was sent. */
  knowsOf: (alert: Alert) => boolean;
  /** The alerts that have had a notification of their own in the last moments. */
  burst: readonly Pick<Alert, 'urgent'>[];
}

export interface Plan {
  told: Told;
  single: Alert[];
  /** Every open alert that the summary stands for, when one has just joined it. */
  summary: Alert[];
  /** Alerts that someone has dealt with since they were told. */
  quiet: string[];
}

export const isEscalated = ({ sentAt, createdAt }: Alert): boolean => sentAt > createdAt;

export const isMuted = ({ kind, urgent }: Pick<Alert, 'kind' | 'urgent'>, muted: readonly AlertKind[]): boolean =>
  !urgent && muted.includes(kind);

function needsTelling(alert: Alert, { staffId, mutedKinds, knowsOf }: Listener): boolean {
  const isOwn = alert.authorId === staffId && (alert.kind === 'fall' || knowsOf(alert));
  return isEscalated(alert) || !(isOwn || isMuted(alert, mutedKinds));
}

/** Each sending notifies once, however it arrived and however often it is seen. `open` is newest first. */
export function planNotifications(open: readonly Alert[], earlier: Told, listener: Listener): Plan {
  const told: Told = {};
  const single: Alert[] = [];
  let summaryGrew = false;
  for (const alert of open) {
    const { id, sentAt, urgent } = alert;
    const known = earlier[id];
    if (known && known.sentAt >= sentAt) told[id] = known;
    else if (!alert.recipientIds.includes(listener.staffId)) continue;
    else if (!needsTelling(alert, listener)) told[id] = { sentAt, as: 'nothing' };
    else {
      const alike = [...listener.burst, ...single].filter((other) => other.urgent === urgent);
      const fits = alike.length < BURST[urgent ? 'urgent' : 'ordinary'];
      if (fits) single.push(alert);
      else summaryGrew = true;
      told[id] = { sentAt, as: fits ? 'single' : 'summary' };
    }
  }
  return {
    told,
    single,
    summary: summaryGrew ? open.filter(({ id }) => told[id]?.as === 'summary') : [],
    quiet: Object.keys(earlier).filter((id) => !told[id]),
  };
}
