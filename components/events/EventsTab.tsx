import type { ReactNode } from 'react';
import type { Patient } from '../../core/patients/schema';

export const EventsTab = (_props: { patient: Patient }): ReactNode => null;
