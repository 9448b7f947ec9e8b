import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { reportFault } from '../../lib/crashReports';
import { keepAppForOffline } from '../../lib/offlineCopy';
// Its sign-out task removes a report shared before the app was last closed.
import '../../lib/report/output';
import { openSession, useSession } from '../../lib/session';
import { FONTS } from '../../lib/theme/tokens';
import { CreateFacilityScreen } from '../accounts/CreateFacilityScreen';
import { SignInScreen } from '../accounts/SignInScreen';
import { StationScreen } from '../alerts/StationScreen';
import { FacilityWording } from './FacilityWording';
import { Foundation } from './Foundation';
import { StaffApp } from './StaffApp';

const FONT_FILES = { [FONTS.regular]: Inter_400Regular, [FONTS.bold]: Inter_700Bold, ...Ionicons.font };

/** Routes exist only inside `StaffApp`, so none can be reached without signing in. */
function BySession(): ReactNode {
  const { status, me } = useSession();
  const [signedInHere, setSignedInHere] = useState(false);
  if (!signedInHere && status !== 'opening' && status !== 'staff') setSignedInHere(true);

  if (status === 'opening') return null;
  if (status === 'signedOut') return <SignInScreen />;
  if (status === 'noFacility') return <CreateFacilityScreen />;
  return (
    <FacilityWording key={me?.staff?.id}>
      {status === 'station' ? <StationScreen /> : <StaffApp startAtPatients={signedInHere} />}
    </FacilityWording>
  );
}

export function App(): ReactNode {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  useEffect(() => {
    openSession().catch(reportFault);
    keepAppForOffline().catch(reportFault);
  }, []);
  // Alerts matter more than the typeface, so a font that fails to load does not hold the app back.
  return <Foundation>{(fontsLoaded || fontError) && <BySession />}</Foundation>;
}
