import { AppState } from 'react-native';
import { clockEvents } from '../clock';
import { watchNetwork } from '../realtime/network';
import type { Workspace } from './workspace';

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
    if (state !== 'active') return void workspace()?.cache.storeLists();
    workspace()?.link.wake();
    workspace()?.sender.wake();
  });
}
