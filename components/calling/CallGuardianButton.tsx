import type { ReactNode } from 'react';
import type { Patient } from '../../core/patients/schema';

export const CallGuardianButton = (_props: { patient: Patient; compact?: boolean }): ReactNode => null;
