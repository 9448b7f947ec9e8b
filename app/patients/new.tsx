export { PatientForm as default } from '../../components/patients/PatientForm';
