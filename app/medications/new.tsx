import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { OrderScreen } from '../../components/medicines/OrderScreen';
import { MissingRecord } from '../../components/shell/RoutedRecord';
import { useRecord } from '../../lib/cache';

export default function OrderRoute(): ReactNode {
  const { patientId, replacesId } = useLocalSearchParams<{ patientId: string; replacesId?: string }>();
  const patient = useRecord('patient', patientId);
  const former = useRecord('medication', replacesId);
  return patient && (former || !replacesId) ? (
    <OrderScreen patient={patient} former={former} />
  ) : (
    <MissingRecord type="medication" />
  );
}
