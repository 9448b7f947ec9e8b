import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';

const FADE = FadeIn.duration(160);

export const GestureRoot = GestureHandlerRootView;

/** Reanimated skips the fade when the phone is set to reduce motion. */
export const FadingIn = ({ children }: { children: ReactNode }): ReactNode => (
  <Animated.View entering={FADE}>{children}</Animated.View>
);
