import type { ReactNode } from 'react';
import { PatientForm } from '../../../components/patients/PatientForm';
import { RoutedRecord } from '../../../components/shell/RoutedRecord';

export default function EditPatientRoute(): ReactNode {
  return <RoutedRecord type="patient">{(patient) => <PatientForm key={patient.id} patient={patient} />}</RoutedRecord>;
}
