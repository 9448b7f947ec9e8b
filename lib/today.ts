import { dateIn, type CalendarDate } from '../core/time/zones';
import { useNow } from './clock';
import { useWording } from './wording';

/** The date on the facility's calendar. */
export const useToday = (): CalendarDate => dateIn(useNow(), useWording().facility.timeZone);
