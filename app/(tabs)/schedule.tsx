import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ScheduleScreen } from '../../components/schedule/ScheduleScreen';

/** A reminder opens today afresh, whichever day or search the tab was left on. */
export default function ScheduleRoute(): ReactNode {
  return <ScheduleScreen key={useLocalSearchParams<{ reminder?: string }>().reminder} />;
}
