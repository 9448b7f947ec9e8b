import type { ReactNode } from 'react';

export const AlertServices = (): ReactNode => null;
