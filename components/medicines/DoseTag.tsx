import type { ReactNode } from 'react';
import { isUpcoming, type Dose } from '../../core/medicines/doses';
import type { DoseStatus } from '../../core/medicines/schema';
import type { Instant } from '../../core/time/instants';
import { useWording } from '../../lib/wording';
import { Tag, type IconName, type Tone } from '../kit';

export const DOSE_LOOKS = {
  given: { tone: 'inRange', icon: 'checkmark' },
  skipped: { tone: 'neutral', icon: 'remove' },
  refused: { tone: 'low', icon: 'close' },
  missed: { tone: 'high', icon: 'alert' },
  due: { tone: 'info', icon: 'time-outline' },
} satisfies Record<DoseStatus, { tone: Tone; icon: IconName }>;

export function DoseTag({ dose, now }: { dose: Dose; now: Instant }): ReactNode {
  const { t } = useWording();
  if (isUpcoming(dose, now)) return <Tag tone="neutral" label={t('medicines.status.upcoming')} />;
  return <Tag tone={DOSE_LOOKS[dose.status].tone} label={t(`medicines.status.${dose.status}`)} />;
}
