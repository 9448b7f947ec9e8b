import { useState, type ReactNode } from 'react';
import type { Advert } from '../../core/bluetooth/identity';
import { useWording } from '../../lib/wording';
import { Screen } from '../kit';
import { backToDevices } from './navigation';
import { ManualEntryButton } from './ManualEntryButton';
import { NearbyMeters } from './NearbyMeters';
import { PairSheet } from './PairSheet';

export function PairScreen(): ReactNode {
  const { t } = useWording();
  const [chosen, setChosen] = useState<Advert | null>(null);
  return (
    <Screen title={t('devices.pair')} footer={<ManualEntryButton />}>
      {chosen ? (
        <PairSheet advert={chosen} onClose={() => setChosen(null)} onPaired={backToDevices} />
      ) : (
        <NearbyMeters onChoose={setChosen} />
      )}
    </Screen>
  );
}
