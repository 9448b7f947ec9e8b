export { NotSavedScreen as default } from '../components/offline/NotSavedScreen';
