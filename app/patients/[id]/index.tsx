import type { ReactNode } from 'react';
import { PatientDetail } from '../../../components/patients/PatientDetail';
import { RoutedRecord } from '../../../components/shell/RoutedRecord';

export default function PatientRoute(): ReactNode {
  return (
    <RoutedRecord type="patient">{(patient) => <PatientDetail key={patient.id} patient={patient} />}</RoutedRecord>
  );
}
