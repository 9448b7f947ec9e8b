import { withErrors } from '../withErrors';
import { accounts } from './accounts';
import { alerts } from './alerts';
import { allergies } from './allergies';
import { common } from './common';
import { devices } from './devices';
import { diet } from './diet';
import { events } from './events';
import { insights } from './insights';
import { kit } from './kit';
import { medicines } from './medicines';
import { offline } from './offline';
import { patients } from './patients';
import { report } from './report';
import { settings } from './settings';
import { vitals } from './vitals';

export const en = withErrors({
  accounts,
  alerts,
  allergies,
  common,
  devices,
  diet,
  events,
  insights,
  kit,
  medicines,
  offline,
  patients,
  report,
  settings,
  vitals,
});

export type Texts = typeof en;
