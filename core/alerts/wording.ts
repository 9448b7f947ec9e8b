import type { Wording } from '../languages/wording';
import type { Instant } from '../time/instants';
import { dateIn } from '../time/zones';
import { formatChange, formatReading } from '../vitals/wording';
import type { Alert } from './schema';

type Told = Pick<Alert, 'kind' | 'facts'>;

/** The kind alone, which a lock screen, a station and unassigned staff may see. */
export const kindOf = ({ kind }: Pick<Alert, 'kind'>, { t }: Wording): string => t(`alerts.kinds.${kind}`);

/** "Low glucose", or the kind for a reader who has no facts. */
export function titleOf(alert: Told, wording: Wording): string {
  const { kind, facts } = alert;
  const metric = facts?.about === 'reading' ? facts.reading.metric : facts?.about === 'backlog' && 'glucose';
  if (!metric) return kindOf(alert, wording);
  return wording.t(`alerts.titles.${metric}.${kind === 'vital_low' ? 'low' : 'high'}`);
}

/** What the title leaves out: "48 mg/dL", "Metformin, due 6 Jan 2027, 08:00". With `now`, recent days are named. */
export function factsOf({ facts }: Told, wording: Wording, now?: Instant): string {
  const { t, moment, date, facility } = wording;
  switch (facts?.about) {
    case undefined:
      return '';
    case 'reading': {
      const value = formatReading(facts.reading, wording);
      if (facts.change === undefined) return value;
      return `${value}, ${t('alerts.facts.inAWeek', { change: formatChange(facts.change, 'weight', wording) })}`;
    }
    case 'backlog': {
      const [from, to] = [facts.from, facts.to].map((time) => date(dateIn(time, facility.timeZone)));
      return t('alerts.facts.backlog', { count: facts.count, from, to });
    }
    case 'fall':
      return t(facts.reportedByHand ? 'alerts.facts.fallByHand' : 'alerts.facts.fallDetected');
    case 'battery': {
      const device = t(`alerts.facts.devices.${facts.deviceKind}`);
      return facts.batteryPct === null ? device : t('alerts.facts.battery', { device, percent: facts.batteryPct });
    }
    case 'calls':
      return t('alerts.facts.calls', { calls: facts.count });
    case 'silence':
      return t('alerts.facts.silence', { since: moment(facts.since, now) });
    case 'dose':
      return t('alerts.facts.dose', { medicine: facts.medicine, due: moment(facts.dueAt, now) });
    case 'allergy':
      return t('alerts.facts.allergy', { medicine: facts.medicine, allergen: facts.allergen });
  }
}

export const describeAlert = (alert: Told, wording: Wording): string =>
  [titleOf(alert, wording), factsOf(alert, wording)].filter(Boolean).join(': ');

/** "Fall · Room 12". */
export const kindAndRoom = (alert: Pick<Alert, 'kind' | 'room'>, wording: Wording): string =>
  `${kindOf(alert, wording)} · ${wording.t('common.room', { room: alert.room })}`;

/** All that a lock screen shows of an alert. */
export function headlineOf(alert: Pick<Alert, 'kind' | 'room' | 'urgent'>, wording: Wording): string {
  const words = kindAndRoom(alert, wording);
  return alert.urgent ? wording.t('alerts.notifications.urgent', { alert: words }) : words;
}

/** How it was resolved: a person's note, or the product's reason in the reader's language. */
export const noteOf = ({ note, resolution }: Pick<Alert, 'note' | 'resolution'>, { t }: Wording): string | null =>
  resolution ? t(`alerts.resolution.${resolution}`) : note;
