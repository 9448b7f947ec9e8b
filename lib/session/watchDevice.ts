import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { clock, clockEvents } from '../clock';
import { watchNetwork } from '../realtime/network';
import { outboxEvents } from './events';
import { platform } from './platform';
import type { Workspace } from './workspace';

const CLOCK_KEY = 'clock/1';

const storeClock = (): void => void AsyncStorage.setItem(CLOCK_KEY, JSON.stringify(clock.state)).catch(platform.report);

export async function keepClock(): Promise<void> {
  const stored = await AsyncStorage.getItem(CLOCK_KEY);
  if (stored) clock.restore(JSON.parse(stored));
  clockEvents.on('jumped', storeClock);
  outboxEvents.on('saved', storeClock);
}

interface Watchers {
  workspace: () => Workspace | null;
  onNetworkBack: () => void;
}

/** The network's and the app's comings and goings cut every wait short. */
export function watchDevice({ workspace, onNetworkBack }: Watchers): void {
  let connected = true;
  watchNetwork((isConnected) => {
    const returned = !connected && isConnected;
    connected = isConnected;
    if (!connected) workspace()?.link.lose();
    if (!returned) return;
    workspace()?.link.wake();
    workspace()?.sender.wake();
    onNetworkBack();
  });
  AppState.addEventListener('change', (state) => {
    clockEvents.emit('jumped');
    if (state !== 'active') return void workspace()?.cache.store();
    workspace()?.link.wake();
    workspace()?.sender.wake();
  });
}
