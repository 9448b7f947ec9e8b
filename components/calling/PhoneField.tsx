import type { ReactNode } from 'react';
import { TextField, type TextFieldProps } from '../kit';

export const PhoneField = (field: TextFieldProps): ReactNode => <TextField inputMode="tel" {...field} />;
