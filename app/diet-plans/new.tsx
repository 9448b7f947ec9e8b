export { PlanEditor as default } from '../../components/diet/PlanEditor';
