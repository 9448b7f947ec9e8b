import type { ReactNode } from 'react';
import { useWording } from '../../lib/wording';
import { TextField, type TextFieldProps } from '../kit';

export function EmailField(field: Omit<TextFieldProps, 'label'>): ReactNode {
  const { t } = useWording();
  return (
    <TextField label={t('accounts.email')} inputMode="email" autoCapitalize="none" autoCorrect={false} {...field} />
  );
}
