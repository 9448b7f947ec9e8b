import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useWording } from '../../lib/wording';
import { confirmDiscard } from './overlayStore';

/** Has a browser ask before it closes or reloads the page. */
function useUnloadGuard(unsaved: boolean): void {
  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [unsaved]);
}

/** Asks before the screen is left with something unsaved. */
export function useLeaveGuard(unsaved: boolean): void {
  const { t } = useWording();
  const navigation = useNavigation();
  useUnloadGuard(unsaved);
  usePreventRemove(unsaved, async ({ data }) => {
    if (await confirmDiscard(t)) navigation.dispatch(data.action);
  });
}
