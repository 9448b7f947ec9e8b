import type { ReactNode } from 'react';
import type { Level, Status } from '../../core/vitals/status';
import type { Metric } from '../../core/vitals/units';
import { formatStatus } from '../../core/vitals/wording';
import { useWording } from '../../lib/wording';
import { Tag, type Tone } from '../kit';

const LEVEL_TONES = {
  low: 'low',
  inRange: 'inRange',
  high: 'high',
  mixed: 'high',
  unjudged: 'neutral',
} as const satisfies Record<Level, Tone>;

interface StatusTagProps {
  status: Status;
  metric: Metric;
  /** An old value must not reassure, so its status gives way. */
  stale?: boolean;
}

export function StatusTag({ status, metric, stale }: StatusTagProps): ReactNode {
  const wording = useWording();
  if (stale) return <Tag tone="neutral" label={wording.t('vitals.stale')} />;
  const tone = status.urgent ? 'urgent' : LEVEL_TONES[status.level];
  return <Tag tone={tone} label={formatStatus(status, metric, wording)} />;
}
