export { DrugLookupScreen as default } from '../components/drugs/DrugLookupScreen';
