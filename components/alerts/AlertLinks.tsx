import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { Alert } from '../../core/alerts/schema';
import type { Patient } from '../../core/patients/schema';
import { useRecord } from '../../lib/cache';
import { useWording } from '../../lib/wording';
import { Row, RowGroup } from '../kit';
import { DoseSheet } from '../medicines/DoseSheet';
import { AddReadingSheet } from '../vitals/AddReadingSheet';

/** The ways from an alert to where its cause is dealt with. */
export function AlertLinks({ alert, patient }: { alert: Alert; patient: Patient }): ReactNode {
  const { t } = useWording();
  const { facts, sourceId, status } = alert;
  const device = useRecord('device', sourceId);
  const [sheetOpen, setSheetOpen] = useState(false);
  const [open, close] = [() => setSheetOpen(true), () => setSheetOpen(false)];
  return (
    <>
      <RowGroup>
        {facts?.about === 'reading' && status !== 'resolved' && (
          <Row icon="add-circle-outline" title={t('alerts.addReading')} onPress={open} />
        )}
        {facts?.about === 'dose' && <Row icon="medkit-outline" title={t('alerts.markDose')} onPress={open} />}
        {facts?.about === 'allergy' && (
          <Row
            icon="medkit-outline"
            title={t('alerts.openMedicine')}
            onPress={() => router.push(`/medications/${sourceId}`)}
          />
        )}
        {device && (
          <Row
            icon="watch-outline"
            title={t('alerts.openDevice')}
            onPress={() => router.push(`/devices/${device.id}`)}
          />
        )}
        <Row
          icon="person-outline"
          title={t('alerts.openPatient')}
          onPress={() => router.push(`/patients/${patient.id}`)}
        />
      </RowGroup>
      {sheetOpen && facts?.about === 'reading' && (
        <AddReadingSheet patient={patient} metric={facts.reading.metric} onClose={close} />
      )}
      {sheetOpen && facts?.about === 'dose' && sourceId && (
        <DoseSheet medicationId={sourceId} dueAt={facts.dueAt} onClose={close} />
      )}
    </>
  );
}
