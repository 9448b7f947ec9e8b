export { DeletedPatients as default } from '../../components/patients/DeletedPatients';
