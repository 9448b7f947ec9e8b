import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { calls } from '../../core/api/calls';
import { LANGUAGES } from '../../core/languages';
import { ADDRESS_IS_FIXED, request, useServerAddress, useServerRead } from '../../lib/api';
import { setPreferences } from '../../lib/preferences';
import { signIn, useSession } from '../../lib/session';
import { useWording } from '../../lib/wording';
import { Banner, Button, Card, SubmitButton, Text, useForm } from '../kit';
import { EntriesOnDevice } from '../offline/EntriesOnDevice';
import { CodeStep, type SentCode } from './CodeStep';
import { EmailField } from './EmailField';
import { languageName } from './languageName';
import { PasswordField } from './PasswordField';
import { ServerStep } from './ServerStep';
import { submitCall } from './submitCall';
import { WelcomeFrame } from './WelcomeFrame';

function DemoEntry(): ReactNode {
  const { t } = useWording();
  const { data: server } = useServerRead('health');
  const form = useForm({ initial: {}, onSubmit: async () => signIn(await request('enterDemo')) });
  if (!server?.demo) return null;
  return (
    <Card flush className="gap-3 p-5">
      <Text color="muted">{t('accounts.demo.message')}</Text>
      <SubmitButton form={form} submitVariant="secondary" submitLabel={t('accounts.demo.enter')} />
    </Card>
  );
}

function OtherLanguages(): ReactNode {
  const { language: current } = useWording();
  return LANGUAGES.filter((language) => language !== current).map((language) => (
    <Button
      key={language}
      compact
      variant="quiet"
      icon="language"
      label={languageName(language)}
      onPress={() => setPreferences({ language })}
    />
  ));
}

export function SignInScreen(): ReactNode {
  const { t } = useWording();
  const { expiredEmail } = useSession();
  const address = useServerAddress();
  const [choosingServer, setChoosingServer] = useState(address === '');
  const [withPassword, setWithPassword] = useState(false);
  const [sent, setSent] = useState<SentCode | null>(null);

  const form = useForm({
    initial: { email: expiredEmail ?? '', password: '' },
    async onSubmit({ email, password }) {
      if (withPassword) await signIn(await submitCall('verifyPassword', { email, password }));
      else setSent({ email: email.trim().toLowerCase(), ...(await submitCall('requestCode', { email })) });
    },
  });

  function switchMethod(): void {
    form.reset({ email: form.values.email, password: '' });
    setWithPassword(!withPassword);
  }

  /** Asking for a code would end the one that an admin has issued. */
  function enterHeldCode(): void {
    const parsed = calls.requestCode.body.safeParse(form.values);
    if (parsed.success) setSent(parsed.data);
    else form.refuse(parsed.error);
  }

  if (choosingServer) return <ServerStep onDone={() => setChoosingServer(false)} />;
  if (sent) return <CodeStep {...sent} onBack={() => setSent(null)} />;
  return (
    <WelcomeFrame
      title={t('accounts.signIn')}
      message={withPassword ? undefined : t('accounts.signInMessage')}
      footer={
        <>
          <EntriesOnDevice />
          <DemoEntry />
          <View className="flex-row flex-wrap justify-center">
            <OtherLanguages />
            {!ADDRESS_IS_FIXED && (
              <Button
                compact
                variant="quiet"
                icon="server-outline"
                label={t('accounts.server.change')}
                onPress={() => setChoosingServer(true)}
              />
            )}
          </View>
        </>
      }
    >
      {expiredEmail && <Banner tone="warning" message={t('accounts.expired')} />}
      <EmailField
        autoComplete="email"
        onSubmitEditing={withPassword ? () => form.focus('password') : form.submit}
        {...form.field('email')}
      />
      {withPassword && (
        <PasswordField label={t('accounts.password')} onSubmitEditing={form.submit} {...form.field('password')} />
      )}
      <View className="gap-2">
        <SubmitButton form={form} submitLabel={t(withPassword ? 'accounts.signIn' : 'accounts.sendCode')} />
        <View className="-mx-3 flex-row flex-wrap justify-center">
          <Button
            compact
            variant="quiet"
            label={t(withPassword ? 'accounts.useCode' : 'accounts.usePassword')}
            onPress={switchMethod}
          />
          <Button compact variant="quiet" label={t('accounts.haveCode')} onPress={enterHeldCode} />
        </View>
      </View>
    </WelcomeFrame>
  );
}
