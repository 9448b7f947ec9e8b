import type { ReactNode } from 'react';
import { PatientDetail } from '../../../components/patients/PatientDetail';
import { RoutedPatient } from '../../../components/patients/RoutedPatient';

export default function PatientRoute(): ReactNode {
  return <RoutedPatient>{(patient) => <PatientDetail key={patient.id} patient={patient} />}</RoutedPatient>;
}
