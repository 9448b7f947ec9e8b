export { PlanLibrary as default } from '../../components/diet/PlanLibrary';
