import type { TFunction } from 'i18next';
import { useState, type ReactNode } from 'react';
import { outboxNow } from '../../lib/outbox';
import { connectionNow } from '../../lib/realtime';
import { sessionNow, signOut } from '../../lib/session';
import { useWording } from '../../lib/wording';
import { attempt, Button, confirm, type ButtonProps } from '../kit';

async function agreesToSignOut(t: TFunction): Promise<boolean> {
  if (sessionNow().status === 'noFacility') return true;
  const { waiting, refused, held } = outboxNow();
  const notSaved = refused.length + held.length;
  const warnings = [
    waiting.length > 0 && t('offline.signOut.waiting', { count: waiting.length }),
    notSaved > 0 && t('offline.signOut.notSaved', { count: notSaved }),
    connectionNow().state === 'offline' && t('offline.signOut.offline'),
  ].filter(Boolean);
  if (warnings.length === 0) return true;
  return confirm({
    title: t(waiting.length + notSaved > 0 ? 'offline.signOut.title' : 'offline.signOut.offlineTitle'),
    message: warnings.join('\n\n'),
    confirmLabel: t('offline.signOut.label'),
  });
}

/** Asks first only when there is something to warn of. */
export function SignOutButton(button: Partial<ButtonProps>): ReactNode {
  const { t } = useWording();
  const [busy, setBusy] = useState(false);
  async function leave(): Promise<void> {
    if (!(await agreesToSignOut(t))) return;
    setBusy(true);
    await attempt(signOut);
    setBusy(false);
  }
  return (
    <Button
      variant="secondary"
      icon="log-out-outline"
      label={t('offline.signOut.label')}
      {...button}
      busy={busy}
      onPress={leave}
    />
  );
}
