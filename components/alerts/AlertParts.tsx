import type { ReactNode } from 'react';
import type { Alert } from '../../core/alerts/schema';
import { titleOf } from '../../core/alerts/wording';
import { save } from '../../lib/outbox';
import { useWording } from '../../lib/wording';
import { Tag, type Tone } from '../kit';

const TONES: Record<Alert['kind'], Tone> = {
  vital_high: 'high',
  vital_low: 'low',
  fall: 'high',
  allergy_conflict: 'high',
  double_dose: 'high',
  missed_dose: 'low',
  call_count: 'low',
  battery_low: 'neutral',
  device_silent: 'neutral',
};

export function AlertTag({ alert }: { alert: Alert }): ReactNode {
  const wording = useWording();
  const title = titleOf(alert, wording);
  const label = alert.urgent ? wording.t('alerts.notifications.urgent', { alert: title }) : title;
  const tone = alert.urgent && alert.status !== 'resolved' ? 'urgent' : TONES[alert.kind];
  return <Tag tone={tone} label={label} className="shrink" />;
}

export const acknowledge = (alert: Alert): Promise<Alert> =>
  save('handleAlert', { id: alert.id, body: { status: 'acknowledged' }, current: alert });
