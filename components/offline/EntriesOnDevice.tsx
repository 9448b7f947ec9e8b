import { useEffect, useState, type ReactNode } from 'react';
import { SECOND } from '../../core/time/instants';
import { reportFault } from '../../lib/crashReports';
import { countEntriesOnDevice } from '../../lib/outbox';
import { useWording } from '../../lib/wording';
import { Banner } from '../kit';

/** For Sign-in. It gives only a number, since anyone may be holding the phone. */
export function EntriesOnDevice(): ReactNode {
  const { t } = useWording();
  const [count, setCount] = useState(0);
  useEffect(() => {
    const recount = (): void => void countEntriesOnDevice().then(setCount, reportFault);
    recount();
    const timer = setInterval(recount, 2 * SECOND);
    return () => clearInterval(timer);
  }, []);
  if (count === 0) return null;
  return (
    <Banner
      icon="cloud-upload-outline"
      title={t('offline.status.onDevice', { count })}
      message={t('offline.status.onDeviceHint')}
    />
  );
}
