import { useState, type ReactNode } from 'react';
import { useWording } from '../../lib/wording';
import { IconButton, TextField, type TextFieldProps } from '../kit';

export function PasswordField(field: TextFieldProps): ReactNode {
  const { t } = useWording();
  const [hidden, setHidden] = useState(true);
  return (
    <TextField
      secureTextEntry={hidden}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="current-password"
      trailing={
        <IconButton
          compact
          icon={hidden ? 'eye-outline' : 'eye-off-outline'}
          label={t(hidden ? 'accounts.reveal' : 'accounts.conceal')}
          onPress={() => setHidden(!hidden)}
        />
      }
      {...field}
    />
  );
}
