import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { DeviceScreen } from '../../components/devices/DeviceScreen';

export default function DeviceRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <DeviceScreen id={id} />;
}
