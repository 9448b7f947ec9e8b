import { router, Stack } from 'expo-router';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useStaff } from '../../lib/session';
import { useTheme } from '../../lib/theme';
import { PasswordOffer } from '../accounts/PasswordOffer';
import { AlertBanners } from '../alerts/AlertBanners';
import { AlertServices } from '../alerts/AlertServices';
import { MeterAutoSync } from '../devices/MeterAutoSync';
import { clearOverlays } from '../kit/overlayStore';
import { ScreenExtras } from '../kit/Screen';
import { DoseReminders } from '../medicines/DoseReminders';
import { SyncStatus } from '../offline/SyncStatus';
import { RecheckReminders } from '../vitals/RecheckReminders';
import { CrashedScreen } from './CrashedScreen';

const NOTICES = (
  <>
    <AlertBanners />
    <SyncStatus />
  </>
);

export function StaffApp({ startAtPatients }: { startAtPatients: boolean }): ReactNode {
  const { name } = useStaff();
  const { colors } = useTheme();
  const extras = useMemo(() => ({ notices: NOTICES, signedInAs: name }), [name]);

  useEffect(() => clearOverlays, []);

  // Phones are shared, and the next person must not land on the screen that the last one left.
  useEffect(() => {
    if (startAtPatients) router.replace('/');
  }, [startAtPatients]);

  return (
    <ScreenExtras value={extras}>
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}
        // Caught per screen, so that alerts and reminders keep running behind a crashed one.
        unstable_screenErrorBoundary={CrashedScreen}
      />
      <AlertServices />
      <DoseReminders />
      <RecheckReminders />
      <MeterAutoSync />
      <PasswordOffer />
    </ScreenExtras>
  );
}
