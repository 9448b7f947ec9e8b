import type { ReactNode } from 'react';

export const ShiftSettings = (): ReactNode => null;
