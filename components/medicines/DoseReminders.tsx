import type { ReactNode } from 'react';

export const DoseReminders = (): ReactNode => null;
