import type { ReactNode } from 'react';
import { useWording } from '../../lib/wording';
import { Banner } from '../kit';
import type { Care } from './useCare';

export function MarksUnknown({ care: { marksStatus, retry } }: { care: Care }): ReactNode {
  const { t } = useWording();
  if (marksStatus !== 'failed') return null;
  return (
    <Banner
      tone="warning"
      message={t('medicines.marksUnknown')}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}
