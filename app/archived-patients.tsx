export { ArchiveScreen as default } from '../components/staff/ArchiveScreen';
