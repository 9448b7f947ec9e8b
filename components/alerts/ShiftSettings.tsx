import { useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { isOnShift } from '../../core/accounts/schema';
import type { AlertKind } from '../../core/alerts/schema';
import { batteryRestriction } from '../../lib/alerts/foregroundService';
import { setShift } from '../../lib/alerts/shift';
import { useNow } from '../../lib/clock';
import { reportFault } from '../../lib/crashReports';
import { allowNotifications, useNotificationPermission } from '../../lib/notifications';
import { setPreferences, usePreferences } from '../../lib/preferences';
import { useStaff } from '../../lib/session';
import { useAppIsActive } from '../../lib/useAppIsActive';
import { useWording } from '../../lib/wording';
import { attempt, Banner, Button, Row, RowGroup, Section, OnOffSetting, Text } from '../kit';
import { StationSettings } from './StationSettings';

const GROUPS = [
  ['readings', ['vital_high', 'vital_low']],
  ['medicines', ['missed_dose', 'double_dose', 'allergy_conflict']],
  ['devices', ['battery_low', 'call_count', 'device_silent']],
] as const satisfies [string, AlertKind[]][];

function Shift(): ReactNode {
  const { t, moment } = useWording();
  const staff = useStaff();
  const now = useNow();
  const isActive = useAppIsActive();
  const [restriction, setRestriction] = useState<{ lift: (() => Promise<void>) | null }>({ lift: null });
  useEffect(() => {
    batteryRestriction().then((lift) => setRestriction({ lift }), reportFault);
  }, [isActive]);

  const { lift } = restriction;
  const until = isOnShift(staff, now) && staff.shiftEndsAt;
  return (
    <Section title={t('alerts.shift.title')}>
      <RowGroup>
        <OnOffSetting
          label={t('alerts.shift.on')}
          hint={until ? t('alerts.shift.until', { moment: moment(until, now) }) : t('alerts.shift.offDetail')}
          value={!!until}
          onChange={(on) => attempt(() => setShift(on), t(on ? 'alerts.shift.started' : 'alerts.shift.ended'))}
        />
        {lift && (
          <Row
            icon="battery-half-outline"
            color="low"
            title={t('alerts.shift.battery')}
            detail={t('alerts.shift.batteryDetail')}
            onPress={() => attempt(lift)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

/** A phone has a banner for this on every screen. */
function BrowserPermission(): ReactNode {
  const { t } = useWording();
  const permission = useNotificationPermission();
  if (Platform.OS !== 'web' || permission === null || permission === 'granted') return null;
  if (permission === 'denied') return <Banner tone="neutral" message={t('alerts.settings.blockedInBrowser')} />;
  return (
    <Button compact variant="soft" label={t('alerts.settings.allow')} onPress={() => attempt(allowNotifications)} />
  );
}

function Notifications(): ReactNode {
  const { t } = useWording();
  const muted = usePreferences(({ mutedAlertKinds }) => mutedAlertKinds);
  function toggle(kinds: readonly AlertKind[], on: boolean): void {
    const others = muted.filter((kind) => !kinds.includes(kind));
    setPreferences({ mutedAlertKinds: on ? others : [...others, ...kinds] });
  }
  return (
    <Section title={t('alerts.settings.title')}>
      <RowGroup>
        {GROUPS.map(([group, kinds]) => (
          <OnOffSetting
            key={group}
            label={t(`alerts.settings.groups.${group}`)}
            value={!kinds.some((kind) => muted.includes(kind))}
            onChange={(on) => toggle(kinds, on)}
          />
        ))}
      </RowGroup>
      <Text size="caption" color="muted" className="px-1">
        {t('alerts.settings.urgentAlways')}
      </Text>
      <BrowserPermission />
    </Section>
  );
}

export function ShiftSettings(): ReactNode {
  const { role } = useStaff();
  return (
    <>
      <Shift />
      <Notifications />
      {role === 'admin' && <StationSettings />}
    </>
  );
}
