import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { isRoomOnly } from '../../core/alerts/lifecycle';
import type { Alert } from '../../core/alerts/schema';
import { useServerRead } from '../../lib/api';
import { useRecord } from '../../lib/cache';
import { useFacility } from '../../lib/session';
import { useWording } from '../../lib/wording';
import { CallGuardianButton } from '../calling/CallGuardianButton';
import { attempt, Banner, Button, Loaded, Screen } from '../kit';
import { AlertLinks } from './AlertLinks';
import { acknowledge } from './AlertParts';
import { AlertSummary } from './AlertSummary';
import { AlertTimeline } from './AlertTimeline';
import { ResolveSheet } from './ResolveSheet';

function AlertDetail({ alert }: { alert: Alert }): ReactNode {
  const { t } = useWording();
  const { lowProtocol } = useFacility();
  const patient = useRecord('patient', alert.patientId);
  const [resolving, setResolving] = useState(false);
  const { kind, facts, status } = alert;
  const room = t('common.room', { room: alert.room });
  const isLowGlucose = kind === 'vital_low' && facts?.about === 'reading' && facts.reading.metric === 'glucose';
  const [canAcknowledge, canResolve] = [status === 'open', status !== 'resolved' && !isRoomOnly(alert)];

  const steps = (
    <View className="flex-row flex-wrap-reverse gap-2">
      {canResolve && (
        <Button
          className="grow"
          variant={canAcknowledge ? 'secondary' : 'primary'}
          label={t('alerts.resolve')}
          onPress={() => setResolving(true)}
        />
      )}
      {canAcknowledge && (
        <Button
          className="grow-[2]"
          label={t('alerts.acknowledge')}
          onPress={() => attempt(() => acknowledge(alert), t('alerts.acknowledged'))}
        />
      )}
    </View>
  );
  return (
    <Screen title={patient?.name ?? room} subtitle={patient && room} footer={(canAcknowledge || canResolve) && steps}>
      <AlertSummary alert={alert} patient={patient} />
      {isLowGlucose && status !== 'resolved' && lowProtocol ? (
        <Banner tone="warning" icon="medkit" title={t('alerts.lowProtocol')} message={lowProtocol} />
      ) : null}
      {patient && <CallGuardianButton patient={patient} />}
      {patient && <AlertLinks alert={alert} patient={patient} />}
      {isRoomOnly(alert) ? <Banner message={t('alerts.roomOnly')} /> : <AlertTimeline alert={alert} />}
      {resolving && <ResolveSheet alert={alert} patientName={patient?.name} onClose={() => setResolving(false)} />}
    </Screen>
  );
}

export function AlertScreen({ id }: { id: string }): ReactNode {
  const { t } = useWording();
  const cached = useRecord('alert', id);
  const fetched = useServerRead('getAlert', { id }, { enabled: !cached });
  // A resolved alert drops out of the cache, and a note that is being typed must outlast that.
  const [alert, setAlert] = useState(cached);
  const latest = cached ?? fetched.data;
  if (latest && latest !== alert) setAlert(latest);

  if (alert) return <AlertDetail alert={alert} />;
  return (
    <Screen title={t('alerts.alert')}>
      <Loaded query={fetched}>{() => null}</Loaded>
    </Screen>
  );
}
