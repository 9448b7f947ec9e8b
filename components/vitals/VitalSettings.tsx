import type { ReactNode } from 'react';

export const VitalSettings = (): ReactNode => null;
