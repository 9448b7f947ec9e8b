import type { ReactNode } from 'react';
import { Screen } from '../../components/kit';
import { useWording } from '../../lib/wording';

export default function PatientsTab(): ReactNode {
  const { t } = useWording();
  return <Screen tab title={t('kit.tabs.patients')} />;
}
