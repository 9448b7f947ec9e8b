import '../global.css';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Overlays } from '../components/kit/Overlays';
import { ThemeScope } from '../components/kit/ThemeScope';

export default function RootLayout(): ReactNode {
  return (
    <ThemeScope>
      <Stack screenOptions={{ headerShown: false }} />
      <Overlays />
    </ThemeScope>
  );
}
