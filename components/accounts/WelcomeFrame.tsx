import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWording } from '../../lib/wording';
import { Card, Text } from '../kit';
import { Emblem } from '../shell/Emblem';

interface WelcomeFrameProps {
  title: string;
  message?: string;
  children: ReactNode;
  /** Beneath the card. */
  footer?: ReactNode;
}

/** The frame of the screens before a facility is open. */
export function WelcomeFrame({ title, message, children, footer }: WelcomeFrameProps): ReactNode {
  const { t } = useWording();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView role="main" behavior="padding" className="flex-1 bg-page">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{ marginTop: top, marginBottom: bottom }}
        contentContainerClassName="w-full max-w-md grow justify-center gap-3 self-center px-4 py-6"
      >
        <View className="mb-3 flex-row items-center gap-4 px-1">
          <Emblem />
          <View className="flex-1">
            <Text role="heading" aria-level={1} size="heading">
              {t('common.product')}
            </Text>
            <Text size="caption" color="muted">
              {t('accounts.tagline')}
            </Text>
          </View>
        </View>
        <Card flush className="gap-4 p-5">
          <View className="gap-1">
            <Text role="heading" aria-level={2} size="title">
              {title}
            </Text>
            {message ? <Text color="muted">{message}</Text> : null}
          </View>
          {children}
        </Card>
        {footer}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
