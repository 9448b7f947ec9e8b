import type { ReactNode } from 'react';
import { MIN_PASSWORD } from '../../core/accounts/schema';
import { reloadMe, useSession } from '../../lib/session';
import { useWording } from '../../lib/wording';
import { Button, FormSheet, showMessage, Text, useForm } from '../kit';
import { PasswordField } from './PasswordField';
import { submitCall } from './submitCall';

export function PasswordSheet({ offered, onClose }: { offered?: boolean; onClose: () => void }): ReactNode {
  const { t } = useWording();
  const replacing = useSession().me?.hasPassword;
  const form = useForm({
    initial: { currentPassword: '', password: '' },
    async onSubmit({ currentPassword, password }) {
      await submitCall('setPassword', { password, currentPassword: currentPassword || undefined });
      await reloadMe();
      showMessage(t('accounts.newPassword.saved'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t(replacing ? 'accounts.newPassword.change' : 'accounts.newPassword.set')}
      onClose={onClose}
      footer={offered && <Button variant="quiet" label={t('accounts.newPassword.notNow')} onPress={onClose} />}
    >
      {replacing ? (
        <PasswordField
          label={t('accounts.newPassword.current')}
          hint={t('accounts.newPassword.forgotten')}
          {...form.field('currentPassword')}
        />
      ) : (
        <Text color="muted">{t('accounts.newPassword.why')}</Text>
      )}
      <PasswordField
        label={t('accounts.newPassword.label')}
        hint={t('accounts.newPassword.hint', { min: MIN_PASSWORD })}
        autoComplete="new-password"
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
    </FormSheet>
  );
}
