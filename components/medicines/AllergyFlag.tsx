import type { ReactNode } from 'react';
import { openConflicts } from '../../core/medicines/orders';
import type { Medication } from '../../core/medicines/schema';
import { useWording } from '../../lib/wording';
import { Tag } from '../kit';

/** What the allergy check last said about an order; nothing when it was clear. */
export function AllergyFlag({ order }: { order: Medication }): ReactNode {
  const { t } = useWording();
  if (openConflicts(order).length > 0) return <Tag tone="urgent" label={t('medicines.flags.conflict')} />;
  if (order.allergyVerdict === 'clear') return null;
  const tone = order.allergyVerdict === 'unchecked' ? 'neutral' : 'low';
  return <Tag tone={tone} label={t(`medicines.flags.${order.allergyVerdict}`)} />;
}
