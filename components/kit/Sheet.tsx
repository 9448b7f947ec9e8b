import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../lib/theme';
import { useWording } from '../../lib/wording';
import { IconButton } from './Button';
import { useBrowserGuard } from './guards';
import { Overlays } from './Overlays';
import { confirmDiscard } from './overlayStore';
import { Text } from './Text';
import { ThemeScope } from './ThemeScope';

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Asks before closing. */
  dirty?: boolean;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  /** Called once it has slid in, which is when Android lets a field raise the keyboard. */
  onOpened?: () => void;
  /** False when the content is a `List`; the sheet then takes the full height. */
  scroll?: boolean;
  children?: ReactNode;
}

const SLIDE_MS = 160;
const EDGE = 16;

/** Open for as long as it is mounted. A sheet that opens over another must be that one's child, for iOS. */
export function Sheet(sheet: SheetProps): ReactNode {
  const { title, subtitle, onClose, dirty = false, footer, onOpened, scroll = true, children } = sheet;
  const { t } = useWording();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  useBrowserGuard(dirty, { onDiscard: onClose });

  async function close(): Promise<void> {
    if (!dirty || (await confirmDiscard(t))) onClose();
  }

  return (
    <Modal
      isVisible
      aria-label={title}
      statusBarTranslucent
      useNativeDriver={Platform.OS !== 'web'}
      animationInTiming={SLIDE_MS}
      backdropTransitionInTiming={SLIDE_MS}
      backdropColor={colors.scrim}
      backdropOpacity={0.55}
      deviceWidth={width}
      deviceHeight={height + insets.top + insets.bottom}
      onBackdropPress={close}
      onBackButtonPress={close}
      onModalShow={() => onOpened?.()}
      style={{ margin: 0 }}
    >
      <ThemeScope>
        <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" className="flex-1 justify-end">
          <View
            onAccessibilityEscape={close}
            className={`w-full max-w-sheet shrink self-center rounded-t-card bg-card ${scroll ? '' : 'grow'}`}
            style={{ marginTop: insets.top + EDGE, paddingBottom: Math.max(insets.bottom, EDGE) }}
          >
            <View className="flex-row items-start pb-1 pl-5 pr-2 pt-2">
              <View className="flex-1 pt-3">
                <Text role="heading" aria-level={2} size="title">
                  {title}
                </Text>
                {subtitle ? <Text color="muted">{subtitle}</Text> : null}
              </View>
              <IconButton icon="close" label={t('common.close')} onPress={close} />
            </View>
            {scroll ? (
              <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 px-5 py-3">
                {children}
              </ScrollView>
            ) : (
              <View className="flex-1">{children}</View>
            )}
            {footer && <View className="gap-2 px-5 pt-2">{footer}</View>}
          </View>
        </KeyboardAvoidingView>
        <Overlays overSheet />
      </ThemeScope>
    </Modal>
  );
}
