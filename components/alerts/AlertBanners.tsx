import type { ReactNode } from 'react';

export const AlertBanners = (): ReactNode => null;
