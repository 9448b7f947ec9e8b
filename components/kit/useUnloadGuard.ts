import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Has a browser ask before it closes or reloads the page. */
export function useUnloadGuard(unsaved?: boolean): void {
  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [unsaved]);
}
