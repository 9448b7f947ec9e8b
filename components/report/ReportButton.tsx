import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { Patient } from '../../core/patients/schema';
import { useWording } from '../../lib/wording';
import { Button } from '../kit';

export const openReport = ({ id }: Patient): void => router.push(`/report/${id}`);

export function ReportButton({ patient }: { patient: Patient }): ReactNode {
  const { t } = useWording();
  return (
    <Button
      variant="secondary"
      icon="document-text-outline"
      label={t('report.button')}
      onPress={() => openReport(patient)}
    />
  );
}
