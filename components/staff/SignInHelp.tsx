import { useState, type ReactNode } from 'react';
import type { Staff } from '../../core/accounts/schema';
import { request, useServerRead } from '../../lib/api';
import { useWording } from '../../lib/wording';
import { attempt, Button, confirm, Row, RowGroup, Section, Sheet, Text } from '../kit';

/** What an admin can do for a colleague who cannot get in. */
export function SignInHelp({ staff: { id, name, authSubject } }: { staff: Staff }): ReactNode {
  const { t } = useWording();
  const codesAreMailed = useServerRead('health').data?.codesGoTo === 'email';
  const [code, setCode] = useState('');
  const hideCode = (): void => setCode('');

  async function resetPassword(): Promise<void> {
    const agreed = await confirm({
      title: t('settings.staff.resetQuestion', { name }),
      message: t('settings.staff.resetMessage'),
      confirmLabel: t('settings.staff.resetPassword'),
      danger: true,
    });
    if (agreed) await attempt(() => request('resetPassword', { id }), t('settings.staff.passwordReset'));
  }

  return (
    <Section title={t('settings.staff.signingIn')}>
      <RowGroup>
        {!codesAreMailed && (
          <Row
            icon="keypad-outline"
            title={t('settings.staff.issueCode')}
            detail={t('settings.staff.issueCodeHint')}
            onPress={() => attempt(async () => setCode((await request('issueCode', { id })).code))}
          />
        )}
        <Row
          icon="key-outline"
          title={t('settings.staff.resetPassword')}
          detail={t('settings.staff.resetPasswordHint')}
          onPress={resetPassword}
        />
      </RowGroup>
      {code !== '' && (
        <Sheet
          title={t('accounts.code.label')}
          onClose={hideCode}
          footer={<Button label={t('common.done')} onPress={hideCode} />}
        >
          <Text size="hero" selectable className="text-center tracking-[4px]">
            {code}
          </Text>
          <Text color="muted">{t('settings.staff.codeInstructions', { name, email: authSubject })}</Text>
        </Sheet>
      )}
    </Section>
  );
}
