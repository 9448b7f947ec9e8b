import type { ReactNode } from 'react';

export const SyncStatus = (): ReactNode => null;
