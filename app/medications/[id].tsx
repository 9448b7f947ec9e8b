import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MedicineScreen } from '../../components/medicines/MedicineScreen';
import { MissingRecord } from '../../components/shell/RoutedRecord';
import { useRecord } from '../../lib/cache';

export default function MedicineRoute(): ReactNode {
  const medication = useRecord('medication', useLocalSearchParams<{ id: string }>().id);
  const patient = useRecord('patient', medication?.patientId);
  return medication && patient ? (
    <MedicineScreen patient={patient} medication={medication} />
  ) : (
    <MissingRecord type="medication" />
  );
}
