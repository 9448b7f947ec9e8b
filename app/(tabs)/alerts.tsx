import type { ReactNode } from 'react';
import { Screen } from '../../components/kit';
import { useWording } from '../../lib/wording';

export default function AlertsTab(): ReactNode {
  const { t } = useWording();
  return <Screen tab title={t('kit.tabs.alerts')} />;
}
