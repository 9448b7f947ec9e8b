import type { ReactNode } from 'react';
import type { Patient } from '../../core/patients/schema';
import type { Reading } from '../../core/vitals/schema';

export const AddReadingSheet = (_props: {
  patient: Patient;
  metric?: Reading['metric'];
  onClose: () => void;
}): ReactNode => null;
