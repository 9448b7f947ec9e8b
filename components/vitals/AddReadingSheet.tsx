import type { ReactNode } from 'react';
import type { Patient } from '../../core/patients/schema';
import type { Reading } from '../../core/vitals/schema';
import type { Metric } from '../../core/vitals/units';
import { Sheet } from '../kit';
import { useReadingEntry } from './useReadingEntry';

interface AddReadingSheetProps {
  patient: Patient;
  metric?: Metric;
  onSaved?: (reading: Reading) => void;
  onClose: () => void;
}

export function AddReadingSheet({ metric = 'glucose', ...entry }: AddReadingSheetProps): ReactNode {
  return <Sheet {...useReadingEntry({ ...entry, start: { metric } })} />;
}
