import type { ReactNode } from 'react';
import type { Patient } from '../../core/patients/schema';

export const DietTab = (_props: { patient: Patient }): ReactNode => null;
