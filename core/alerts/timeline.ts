import type { Wording } from '../languages/wording';
import { compareInstants, type Instant } from '../time/instants';
import type { Alert, Receiver, Timeline } from './schema';
import { noteOf } from './wording';

export interface TimelineStep {
  kind: 'raised' | 'sent' | 'escalated' | 'acknowledged' | 'resolved' | 'noted';
  at: Instant;
  title: string;
  lines: string[];
}

/** An alert's history in words, oldest first. */
export function stepsOf(alert: Alert, { sendings, notes, names }: Timeline, wording: Wording): TimelineStep[] {
  const { t, time } = wording;
  const { createdAt, authorId, acknowledgedAt, resolvedAt, resolution } = alert;
  const by = (id: string | null): { name: string } => ({ name: names[id ?? ''] ?? t('alerts.timeline.someone') });
  const receipt = ({ name, receivedAt }: Receiver): string =>
    receivedAt
      ? t('alerts.timeline.received', { name, time: time(receivedAt) })
      : t('alerts.timeline.notReceived', { name });

  const steps: TimelineStep[] = [];
  const add = (kind: TimelineStep['kind'], at: Instant, title: string, lines: string[] = []): void =>
    void steps.push({ kind, at, title, lines });

  add('raised', createdAt, authorId ? t('alerts.timeline.raisedBy', by(authorId)) : t('alerts.timeline.raised'));
  for (const [index, { at, receivers }] of sendings.entries()) {
    const kind = index === 0 ? 'sent' : 'escalated';
    const reachedFirst = [...receivers].sort((a, b) => Number(!a.receivedAt) - Number(!b.receivedAt));
    add(kind, at, t(`alerts.timeline.${kind}`), reachedFirst.map(receipt));
  }
  if (acknowledgedAt) add('acknowledged', acknowledgedAt, t('alerts.timeline.acknowledged', by(alert.acknowledgedBy)));
  if (resolvedAt) {
    const title = resolution ? t('alerts.timeline.resolvedItself') : t('alerts.timeline.resolved', by(alert.handledBy));
    add('resolved', resolvedAt, title, [noteOf(alert, wording) ?? '']);
  }
  for (const { at, authorId: writerId, note } of notes)
    add('noted', at, t('alerts.timeline.noted', by(writerId)), [note]);
  return steps.sort((a, b) => compareInstants(a.at, b.at));
}
