import { useEffect, useId, type ReactNode } from 'react';
import { Modal, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SHADOW } from '../../lib/theme/tokens';
import { useWording } from '../../lib/wording';
import { Button } from './Button';
import { Icon } from './Icon';
import { FadingIn } from './motion';
import { useOverlays } from './overlayStore';
import { Text } from './Text';
import { ThemeScope } from './ThemeScope';

const SHOWN_FOR_MS = { done: 3500, failed: 8000 };
/** Clears the tab bar and the floating button. */
const MESSAGE_LIFT = 156;
const MESSAGE_DROP = 12;

function DialogLayer({
  title,
  onDismiss,
  children,
}: {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}): ReactNode {
  // An answer often closes the sheet beneath too, and iOS can freeze when two modals are dismissed at once.
  if (Platform.OS === 'ios') {
    return (
      <View aria-modal onAccessibilityEscape={onDismiss} className="absolute inset-0">
        {children}
      </View>
    );
  }
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onDismiss}>
      <ThemeScope>{children}</ThemeScope>
    </Modal>
  );
}

function ConfirmDialog(): ReactNode {
  const { t } = useWording();
  const question = useOverlays((overlays) => overlays.question);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), danger, answer } = question;
  return (
    <DialogLayer title={title} onDismiss={() => answer(false)}>
      <View className="absolute inset-0 bg-scrim opacity-60" />
      <ScrollView contentContainerClassName="grow items-center justify-center px-6 py-16">
        <View className="w-full max-w-sm gap-2 rounded-card bg-card p-6" style={SHADOW.floating}>
          <Text role="heading" aria-level={2} size="lead" bold>
            {title}
          </Text>
          {message ? <Text color="muted">{message}</Text> : null}
          <Button
            label={confirmLabel}
            variant={danger ? 'danger' : 'primary'}
            className="mt-4"
            onPress={() => answer(true)}
          />
          <Button label={cancelLabel} variant="quiet" onPress={() => answer(false)} />
        </View>
      </ScrollView>
    </DialogLayer>
  );
}

function PassingMessage({ atTop }: { atTop: boolean }): ReactNode {
  const message = useOverlays((overlays) => overlays.message);
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (!message) return;
    const hide = (): void => useOverlays.setState({ message: null });
    const timer = setTimeout(hide, SHOWN_FOR_MS[message.failed ? 'failed' : 'done']);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <View
      role="status"
      pointerEvents="none"
      className="absolute inset-x-4 items-center"
      style={atTop ? { top: top + MESSAGE_DROP } : { bottom: bottom + MESSAGE_LIFT }}
    >
      {message && (
        <FadingIn>
          <View
            className="max-w-full flex-row items-center gap-2.5 rounded-field bg-inverse px-4 py-3"
            style={SHADOW.floating}
          >
            <Icon name={message.failed ? 'alert-circle' : 'checkmark-circle'} color="onInverse" />
            <Text color="onInverse" className="shrink">
              {message.text}
            </Text>
          </View>
        </FadingIn>
      )}
    </View>
  );
}

/** Draws what `confirm` and `showMessage` ask for. */
export function Overlays({ overSheet = false }: { overSheet?: boolean }): ReactNode {
  const id = useId();
  const isTopmost = useOverlays(({ hosts }) => hosts.at(-1) === id);
  useEffect(() => {
    useOverlays.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
    return () => useOverlays.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
  }, [id]);

  return (
    isTopmost && (
      <>
        <PassingMessage atTop={overSheet} />
        <ConfirmDialog />
      </>
    )
  );
}
