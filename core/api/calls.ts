import { accountCalls } from '../accounts/calls';
import { alertCalls } from '../alerts/calls';
import { allergyCalls } from '../allergies/calls';
import { deviceCalls } from '../devices/calls';
import { dietCalls } from '../diet/calls';
import { eventCalls } from '../events/calls';
import { insightCalls } from '../insights/calls';
import { medicineCalls } from '../medicines/calls';
import { patientCalls } from '../patients/calls';
import { vitalCalls } from '../vitals/calls';
import { entryCalls } from './entryCalls';

/** The whole API. Outbox entries store these names, so renaming one needs an outbox migration. */
export const calls = {
  ...accountCalls,
  ...patientCalls,
  ...vitalCalls,
  ...alertCalls,
  ...allergyCalls,
  ...medicineCalls,
  ...dietCalls,
  ...eventCalls,
  ...deviceCalls,
  ...insightCalls,
  ...entryCalls,
};

export type Calls = typeof calls;
export type CallName = keyof Calls;
