import { useEffect, useEffectEvent, useSyncExternalStore, type ReactNode } from 'react';
import { AppState } from 'react-native';
import type { Device } from '../../core/devices/schema';
import { statusOf } from '../../core/vitals/status';
import { formatReading, formatStatus } from '../../core/vitals/wording';
import { useHasAutoSyncMeters, watchForMeters } from '../../lib/bluetooth/autoSync';
import { useDemoCheck, useRadio, useRadioState } from '../../lib/bluetooth/chosenRadio';
import type { SyncPlan } from '../../lib/bluetooth/syncPlan';
import { recordNow } from '../../lib/cache';
import { useWording } from '../../lib/wording';
import { showMessage } from '../kit';
import { syncHeadline, syncRemarks } from './wording';

function onAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** While the app is open, syncs each paired meter that comes near, and says what came of it. */
export function MeterAutoSync(): ReactNode {
  const wording = useWording();
  const radio = useRadio();
  const isReady = useRadioState(useHasAutoSyncMeters()) === 'ready';
  const isOpen = useSyncExternalStore(onAppState, () => AppState.currentState !== 'background');
  useDemoCheck();

  const announce = useEffectEvent((device: Device, { readings, report: { summary, checkpoint } }: SyncPlan) => {
    const patient = recordNow('patient', device.patientId);
    if (!patient || checkpoint?.seqKey === device.checkpoint?.seqKey) return;
    const statuses = readings.map((reading) => statusOf(reading, patient.limits));
    const [latest, status] = [readings.at(-1), statuses.at(-1)];
    const outcome =
      readings.length === 1 && latest && status
        ? `${formatReading(latest, wording)} · ${formatStatus(status, 'glucose', wording)}`
        : syncHeadline(summary, wording);
    const headline = wording.t('devices.summary.automatic', { name: patient.name, outcome });
    // A tick beside a low would reassure.
    const failed = statuses.some(({ level }) => level !== 'inRange');
    showMessage([headline, ...syncRemarks(summary, wording)].join('. '), { failed });
  });

  useEffect(() => {
    if (!isReady || !isOpen) return;
    const stop = new AbortController();
    void watchForMeters(radio, stop.signal, (device, plan) => announce(device, plan));
    return () => stop.abort();
  }, [radio, isReady, isOpen]);

  return null;
}
