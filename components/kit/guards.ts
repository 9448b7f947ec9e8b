import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { useWording } from '../../lib/wording';
import { confirmDiscard } from './overlayStore';

interface BrowserGuard {
  /** False while another screen lies on top. */
  inFront?: boolean;
  onDiscard?: () => void;
}

const backGuards = new Set<(event: PopStateEvent) => unknown>();

// A window calls its listeners in the order they were added, so this one is added before the router mounts.
if (Platform.OS === 'web') window.addEventListener('popstate', (event) => [...backGuards].at(-1)?.(event));

/** Asks before a browser closes, reloads or goes back. The router obeys its Back without consulting any screen. */
export function useBrowserGuard(unsaved: boolean, guard: BrowserGuard): void {
  const { t } = useWording();
  const latest = useRef(guard);
  useEffect(() => void (latest.current = guard));

  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return;
    const { href, pathname } = window.location;
    const entry: unknown = window.history.state;
    const askOnUnload = (event: Event): void => event.preventDefault();

    async function askOnBack(event: PopStateEvent): Promise<void> {
      const { inFront = true, onDiscard } = latest.current;
      // An untrusted event is the one repeated below.
      if (!event.isTrusted || !inFront || window.location.pathname === pathname) return;
      event.stopImmediatePropagation();
      if (!(await confirmDiscard(t))) return window.history.pushState(entry, '', href);
      onDiscard?.();
      window.dispatchEvent(new PopStateEvent('popstate', { state: event.state }));
    }

    window.addEventListener('beforeunload', askOnUnload);
    backGuards.add(askOnBack);
    return () => {
      window.removeEventListener('beforeunload', askOnUnload);
      backGuards.delete(askOnBack);
    };
  }, [unsaved, t]);
}

/** Asks before the screen is left with something unsaved. */
export function useLeaveGuard(unsaved: boolean): void {
  const { t } = useWording();
  const navigation = useNavigation();
  useBrowserGuard(unsaved, { inFront: useIsFocused() });
  usePreventRemove(unsaved, async ({ data }) => {
    if (await confirmDiscard(t)) navigation.dispatch(data.action);
  });
}
