import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AlertScreen } from '../../components/alerts/AlertScreen';

export default function AlertRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AlertScreen key={id} id={id} />;
}
