export { RoundScreen as default } from '../components/vitals/round/RoundScreen';
