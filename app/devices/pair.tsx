export { PairScreen as default } from '../../components/devices/PairScreen';
