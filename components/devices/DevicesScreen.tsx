import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { needsAttention } from '../../core/devices/rules';
import { byRoom, searchPatients } from '../../core/patients/roster';
import { fold } from '../../core/text/fold';
import { compareInstants } from '../../core/time/instants';
import { useHasAutoSyncMeters } from '../../lib/bluetooth/autoSync';
import { useRadioState } from '../../lib/bluetooth/chosenRadio';
import { isObstacle } from '../../lib/bluetooth/radio';
import { useRecords } from '../../lib/cache';
import { useNow } from '../../lib/clock';
import { useWording } from '../../lib/wording';
import { Button, EmptyState, GroupTitle, List, Loaded, Screen, SearchField } from '../kit';
import { DeviceCard, type PairedDevice } from './DeviceCard';
import { BluetoothBanner } from './RadioNotices';
import { SyncSheet } from './SyncSheet';

const SEARCH_FROM = 7;

/** Those that need attention come first. */
function usePairedDevices(): PairedDevice[] {
  const devices = useRecords('device').data;
  const patients = useRecords('patient').data;
  return useMemo(() => {
    const patientsById = new Map(patients.map((patient) => [patient.id, patient]));
    return devices
      .flatMap((device) => {
        const patient = patientsById.get(device.patientId);
        return patient ? [{ device, patient }] : [];
      })
      .sort(
        (a, b) =>
          Number(needsAttention(b.device)) - Number(needsAttention(a.device)) ||
          byRoom(a.patient, b.patient) ||
          compareInstants(a.device.pairedAt, b.device.pairedAt),
      );
  }, [devices, patients]);
}

export function DevicesScreen(): ReactNode {
  const { t } = useWording();
  const now = useNow();
  const devices = useRecords('device');
  const paired = usePairedDevices();
  const radioState = useRadioState(useHasAutoSyncMeters());
  const [search, setSearch] = useState('');
  const [syncing, setSyncing] = useState<PairedDevice | null>(null);

  const matches = ({ device, patient }: PairedDevice): boolean =>
    searchPatients([patient], search).length > 0 ||
    fold(`${t(`devices.kinds.${device.kind}`)} ${device.name} ${device.hwId}`).includes(fold(search));

  const addWearable = {
    icon: 'add',
    label: t('devices.addWearable'),
    onPress: () => router.push('/devices/new-wearable'),
  } as const;
  const header = (
    <View className="gap-3">
      {isObstacle(radioState) && <BluetoothBanner obstacle={radioState} />}
      {(paired.length >= SEARCH_FROM || search !== '') && (
        <SearchField label={t('devices.search')} value={search} onChange={setSearch} />
      )}
      {paired.length > 0 && (
        <View className="-my-1 flex-row flex-wrap items-center justify-between pl-1">
          <GroupTitle>{t('devices.pairedCount', { count: paired.length })}</GroupTitle>
          <Button {...addWearable} compact variant="quiet" className="-mr-2" />
        </View>
      )}
    </View>
  );
  const empty = search ? (
    <EmptyState icon="search" title={t('devices.noMatch')} />
  ) : (
    <EmptyState
      icon="bluetooth"
      title={t('devices.empty.title')}
      message={t('devices.empty.message')}
      action={{ ...addWearable, variant: 'secondary' }}
    />
  );

  return (
    <Screen
      tab
      title={t('kit.tabs.devices')}
      scroll={false}
      footer={<Button icon="bluetooth" label={t('devices.pair')} onPress={() => router.push('/devices/pair')} />}
    >
      <Loaded query={devices}>
        {() => (
          <List
            data={search ? paired.filter(matches) : paired}
            keyExtractor={({ device }) => device.id}
            ListHeaderComponent={header}
            ListEmptyComponent={empty}
            renderItem={({ item }) => <DeviceCard {...item} now={now} onSync={setSyncing} />}
          />
        )}
      </Loaded>
      {syncing && <SyncSheet {...syncing} onClose={() => setSyncing(null)} />}
    </Screen>
  );
}
