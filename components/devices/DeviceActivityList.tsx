import { useEffect, useState, type ReactNode } from 'react';
import type { ActivityFacts, Device, DeviceActivity } from '../../core/devices/schema';
import type { Wording } from '../../core/languages/wording';
import { useServerRead } from '../../lib/api';
import { useRecord } from '../../lib/cache';
import { useNow } from '../../lib/clock';
import { realtimeEvents } from '../../lib/realtime';
import { useWording } from '../../lib/wording';
import { Button, Card, Loaded, Row, RowGroup, Section, Text, type IconName } from '../kit';
import { syncHeadline, syncRemarks } from './wording';

const SHOWN_AT_FIRST = 5;

interface Line {
  icon: IconName;
  title: string;
  remarks: string[];
  alarming?: boolean;
}

function lineFor(facts: ActivityFacts, wording: Wording): Line {
  const { t } = wording;
  if (facts.about === 'silence') {
    return { icon: 'cloud-offline-outline', title: t('devices.concerns.silent'), remarks: [], alarming: true };
  }
  if (facts.about === 'sync') {
    const { summary } = facts;
    const remarks = [...syncRemarks(summary, wording), ...(summary.complete ? [] : [t('devices.summary.incomplete')])];
    return { icon: 'sync', title: syncHeadline(summary, wording), remarks };
  }
  const calls = facts.calls > 0 ? [t('devices.callCount', { count: facts.calls })] : [];
  const battery = facts.batteryPct === null ? [] : [t('devices.batteryAt', { pct: facts.batteryPct })];
  if (facts.fall)
    return { icon: 'warning', title: t('devices.page.fall'), remarks: [...calls, ...battery], alarming: true };
  return {
    icon: calls[0] ? 'notifications-outline' : 'pulse',
    title: calls[0] ?? t('devices.page.checkIn'),
    remarks: battery,
  };
}

function ActivityRow({ activity: { at, facts } }: { activity: DeviceActivity }): ReactNode {
  const wording = useWording();
  const now = useNow();
  const staff = useRecord('staff', facts.about === 'sync' ? facts.staffId : null);
  const { icon, title, remarks, alarming } = lineFor(facts, wording);
  const detail = [wording.moment(at, now), ...(staff ? [staff.name] : []), ...remarks].join(' · ');
  return <Row icon={icon} color={alarming ? 'high' : 'primary'} title={title} detail={detail} />;
}

export function DeviceActivityList({ device }: { device: Device }): ReactNode {
  const { t } = useWording();
  const [showsAll, setShowsAll] = useState(false);
  const activity = useServerRead('listDeviceActivity', { id: device.id });
  const { refetch } = activity;

  useEffect(() => {
    const onDevice = ({ id }: Device): void => void (id === device.id && refetch());
    realtimeEvents.on('device', onDevice);
    return () => realtimeEvents.off('device', onDevice);
  }, [device.id, refetch]);

  return (
    <Section title={t('devices.page.activity')}>
      <Loaded query={activity}>
        {({ items }) =>
          items.length === 0 ? (
            <Card>
              <Text color="muted">{t('devices.page.noActivity')}</Text>
            </Card>
          ) : (
            <RowGroup>
              {items.slice(0, showsAll ? undefined : SHOWN_AT_FIRST).map((each) => (
                <ActivityRow key={each.id} activity={each} />
              ))}
              {!showsAll && items.length > SHOWN_AT_FIRST && (
                <Button variant="quiet" compact label={t('devices.page.showMore')} onPress={() => setShowsAll(true)} />
              )}
            </RowGroup>
          )
        }
      </Loaded>
    </Section>
  );
}
