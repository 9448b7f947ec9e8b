export { NewWearableScreen as default } from '../../components/devices/NewWearableScreen';
