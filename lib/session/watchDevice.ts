import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { clock, clockEvents } from '../clock';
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
  // Its own check of the internet would call a third party, and only the home's server matters.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let connected = true;
  NetInfo.addEventListener(({ isConnected }) => {
    const returned = !connected && isConnected !== false;
    connected = isConnected !== false;
    if (!connected) workspace()?.link.lose();
    if (!returned) return;
    workspace()?.link.wake();
    workspace()?.sender.wake({ restart: true });
    onNetworkBack();
  });
  AppState.addEventListener('change', (state) => {
    clockEvents.emit('jumped');
    if (state !== 'active') return void workspace()?.cache.store();
    workspace()?.link.wake();
    workspace()?.sender.wake();
  });
}
