import type { Tabs } from './tabs';

export const tabs: Tabs = {
  // Plain HTTP has no Web Locks. Two tabs may then both send an entry, which the server stores once.
  exclusively: async (name, work) => (window.isSecureContext ? navigator.locks.request(name, work) : work()),
  onWriteElsewhere(prefix, listener) {
    const onStorage = ({ key }: StorageEvent): void => {
      if (key === null || key.startsWith(prefix)) listener(key);
    };
    window.addEventListener('storage', onStorage);
    return () => window.removeEventListener('storage', onStorage);
  },
};
