export { ColleagueScreen as default } from '../../components/staff/ColleagueScreen';
