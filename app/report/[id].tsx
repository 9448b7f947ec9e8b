import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ReportScreen } from '../../components/report/ReportScreen';

export default function ReportRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ReportScreen patientId={id} />;
}
