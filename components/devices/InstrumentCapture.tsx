import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { isRightTime } from '../../core/bluetooth/meterTime';
import type { Patient } from '../../core/patients/schema';
import type { Reading } from '../../core/vitals/schema';
import { formatReading } from '../../core/vitals/wording';
import { readInstrument, type InstrumentMetric, type InstrumentResult } from '../../lib/bluetooth/instruments';
import { inForeground } from '../../lib/bluetooth/turns';
import { useRadioTask } from '../../lib/bluetooth/useRadioTask';
import { useNow } from '../../lib/clock';
import { useWording } from '../../lib/wording';
import { Banner, Button, Text } from '../kit';
import { RadioFailure, RadioProgress, Waiting } from './RadioNotices';

interface CaptureProps<Metric> {
  patient: Patient;
  metric: Metric;
  onMeasured: (values: Pick<Reading, 'value1' | 'value2'>) => void;
}

type SessionProps = CaptureProps<InstrumentMetric> & { onEnd: () => void };

/** Cuffs and scales are shared, so a result is used only once the caretaker has said whose it is. */
function Confirmation({
  result,
  patient,
  metric,
  onMeasured,
  onEnd,
}: SessionProps & { result: InstrumentResult }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const now = useNow();
  const { value1, value2, localTime, name } = result;
  const staleTime = localTime && !isRightTime(localTime, now, wording.facility.timeZone) ? localTime : null;

  function use(): void {
    onMeasured({ value1, value2 });
    onEnd();
  }

  return (
    <>
      <View role="status">
        {name ? (
          <Text size="caption" color="muted">
            {name}
          </Text>
        ) : null}
        <Text size="heading">{formatReading({ metric, value1, value2, beyondRange: null }, wording)}</Text>
        <Text bold>{t('devices.capture.question', { name: patient.name })}</Text>
      </View>
      {staleTime && (
        <Banner
          tone="warning"
          message={t('devices.capture.notRecent', {
            time: `${wording.date(staleTime.slice(0, 10))}, ${staleTime.slice(11, 16)}`,
          })}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button compact className="grow" variant="secondary" label={t('devices.capture.discard')} onPress={onEnd} />
        <Button compact className="grow" label={t('devices.capture.use')} onPress={use} />
      </View>
    </>
  );
}

function CaptureSession(session: SessionProps): ReactNode {
  const { t } = useWording();
  const { metric, onEnd } = session;
  const capture = useRadioTask((radio, watcher) =>
    inForeground(radio, watcher.signal, () => readInstrument(radio, metric, watcher)),
  );
  return (
    <View className="gap-3 rounded-field border border-line p-4">
      {capture.status === 'working' &&
        (capture.progress.step === 'bonding' ? (
          <RadioProgress progress={capture.progress} />
        ) : (
          <Waiting title={t(`devices.capture.waiting.${metric}`)} hint={t('devices.capture.waitingHint')} />
        ))}
      {capture.status === 'failed' && <RadioFailure error={capture.error} onRetry={capture.retry} />}
      {capture.status === 'done' ? (
        <Confirmation {...session} result={capture.value} />
      ) : (
        <Button compact variant="quiet" label={t('common.cancel')} onPress={onEnd} />
      )}
    </View>
  );
}

export function InstrumentCapture({ metric, ...capture }: CaptureProps<Reading['metric']>): ReactNode {
  const { t } = useWording();
  const [listeningFor, setListeningFor] = useState<InstrumentMetric | null>(null);
  if (metric === 'glucose') return null;
  if (listeningFor === metric)
    return <CaptureSession key={metric} {...capture} metric={metric} onEnd={() => setListeningFor(null)} />;
  return (
    <Button
      compact
      variant="soft"
      icon="bluetooth"
      label={t(`devices.capture.start.${metric}`)}
      onPress={() => setListeningFor(metric)}
    />
  );
}
