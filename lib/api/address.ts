import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { parseAddress } from './parseAddress';

const KEY = 'server-address';

/** The browser build talks to the server that served it. */
export const ADDRESS_IS_FIXED = Platform.OS === 'web';

const useAddress = create<string>(() =>
  ADDRESS_IS_FIXED ? window.location.origin : (process.env.EXPO_PUBLIC_SERVER_URL ?? ''),
);

export const useServerAddress = (): string => useAddress();

export const serverAddress = (): string => useAddress.getState();

export async function setServerAddress(typed: string): Promise<void> {
  const address = parseAddress(typed, { allowHttp: __DEV__ });
  await AsyncStorage.setItem(KEY, address);
  useAddress.setState(address, true);
}

export async function restoreServerAddress(): Promise<void> {
  const stored = await AsyncStorage.getItem(KEY);
  if (stored && !ADDRESS_IS_FIXED) useAddress.setState(stored, true);
}
