import NetInfo from '@react-native-community/netinfo';

export function watchNetwork(listener: (connected: boolean) => void): void {
  // Its own check of the internet would call a third party, and only the home's server matters.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
