import { useState, type ReactNode } from 'react';
import type { PatientRow } from '../../core/patients/schema';
import { useReadingHistory } from '../../lib/cache';
import { useWording } from '../../lib/wording';
import { ReportFallButton } from '../alerts/ReportFallButton';
import { InsightsCard } from '../insights/InsightsCard';
import { Button, Card, ScrollBody } from '../kit';
import { WaitingMark } from '../offline/WaitingMark';
import { ReportButton } from '../report/ReportButton';
import { AddReadingSheet } from './AddReadingSheet';
import { ReadingValue } from './ReadingValue';

export function VitalsTab({ patient }: { patient: PatientRow }): ReactNode {
  const { t } = useWording();
  const history = useReadingHistory(patient.id);
  const [adding, setAdding] = useState(false);
  return (
    <ScrollBody>
      <Button icon="add" label={t('vitals.entry.title')} onPress={() => setAdding(true)} />
      <InsightsCard patient={patient} />
      <ReportButton patient={patient} />
      <ReportFallButton patient={patient} />
      {history.data.slice(0, 20).map((reading) => (
        <Card key={reading.id}>
          <ReadingValue reading={reading} size="title" />
          <WaitingMark id={reading.id} />
        </Card>
      ))}
      {adding && <AddReadingSheet patient={patient} onClose={() => setAdding(false)} />}
    </ScrollBody>
  );
}
