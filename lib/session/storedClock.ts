import AsyncStorage from '@react-native-async-storage/async-storage';
import { clock, clockEvents } from '../clock';
import { reportFault } from '../crashReports';

const KEY = 'clock/1';

export const storeClock = (): void => void AsyncStorage.setItem(KEY, JSON.stringify(clock.state)).catch(reportFault);

export async function keepClock(): Promise<void> {
  const stored = await AsyncStorage.getItem(KEY);
  if (stored) clock.restore(JSON.parse(stored));
  clockEvents.on('jumped', storeClock);
}
