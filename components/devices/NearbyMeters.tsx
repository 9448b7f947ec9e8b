import { useEffect, useState, type ReactNode } from 'react';
import { meterProtocol, signalOf, type Advert } from '../../core/bluetooth/identity';
import { SECOND } from '../../core/time/instants';
import { hwIdAt } from '../../lib/bluetooth/chosenRadio';
import { scanForMeters } from '../../lib/bluetooth/meters';
import { useRadioTask } from '../../lib/bluetooth/useRadioTask';
import { useRecord, useRecords } from '../../lib/cache';
import { useWording } from '../../lib/wording';
import { Row, RowGroup, Section, Tag, Text } from '../kit';
import { RadioFailure, Waiting } from './RadioNotices';

/** Signals waver, and a list that followed each change would move under the finger. */
const REORDER_EVERY = SECOND;
const SIGNAL_STEP_DB = 10;

const strength = ({ rssi }: Advert): number => Math.floor(rssi / SIGNAL_STEP_DB);

interface NearbyProps {
  onChoose: (advert: Advert) => void;
}

function MeterRow({ advert, onChoose }: NearbyProps & { advert: Advert }): ReactNode {
  const { t } = useWording();
  const paired = useRecords('device').data.find(({ hwId }) => hwId === hwIdAt(advert.address));
  const owner = useRecord('patient', paired?.patientId);
  return (
    <Row
      icon="bluetooth"
      title={advert.name ?? t('devices.scan.unnamed')}
      detail={t(`devices.scan.signal.${signalOf(advert)}`)}
      onPress={() => onChoose(advert)}
    >
      {meterProtocol(advert) === 'own' && <Tag tone="neutral" label={t('devices.scan.ownProtocol')} className="pt-1" />}
      {owner && <Tag tone="info" label={t('devices.scan.pairedWith', { name: owner.name })} className="pt-1" />}
    </Row>
  );
}

/** Scans for as long as it is mounted, and lists the strongest signal first. */
export function NearbyMeters({ onChoose }: NearbyProps): ReactNode {
  const { t } = useWording();
  const [seen] = useState(() => new Map<string, Advert>());
  const [meters, setMeters] = useState<Advert[]>([]);
  const scan = useRadioTask((radio, { signal }) =>
    scanForMeters(radio, signal, (advert) => seen.set(advert.address, advert)),
  );

  useEffect(() => {
    const timer = setInterval(
      () => setMeters([...seen.values()].sort((a, b) => strength(b) - strength(a))),
      REORDER_EVERY,
    );
    return () => clearInterval(timer);
  }, [seen]);

  if (scan.status === 'failed') return <RadioFailure error={scan.error} onRetry={scan.retry} />;
  return (
    <>
      <Text color="muted" className="px-1">
        {t('devices.scan.instruction')}
      </Text>
      {meters.length > 0 && (
        <Section title={t('devices.scan.nearby')}>
          <RowGroup>
            {meters.map((advert) => (
              <MeterRow key={advert.address} advert={advert} onChoose={onChoose} />
            ))}
          </RowGroup>
        </Section>
      )}
      <Waiting title={t('devices.scan.searching')} />
    </>
  );
}
