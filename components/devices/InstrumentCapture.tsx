import type { ReactNode } from 'react';
import type { Patient } from '../../core/patients/schema';
import type { Reading } from '../../core/vitals/schema';

export const InstrumentCapture = (_props: {
  patient: Patient;
  metric: Reading['metric'];
  onMeasured: (values: Pick<Reading, 'value1' | 'value2'>) => void;
}): ReactNode => null;
