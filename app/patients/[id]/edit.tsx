import type { ReactNode } from 'react';
import { PatientForm } from '../../../components/patients/PatientForm';
import { RoutedPatient } from '../../../components/patients/RoutedPatient';

export default function EditPatientRoute(): ReactNode {
  return <RoutedPatient>{(patient) => <PatientForm key={patient.id} patient={patient} />}</RoutedPatient>;
}
