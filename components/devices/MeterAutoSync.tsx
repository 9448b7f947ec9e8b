import type { ReactNode } from 'react';

export const MeterAutoSync = (): ReactNode => null;
