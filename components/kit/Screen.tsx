import { router, useIsFocused } from 'expo-router';
import { createContext, useContext, type ReactNode, type Ref } from 'react';
import {
  FlatList,
  InteractionManager,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  View,
  type FlatListProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TYPE_SCALE } from '../../lib/theme/tokens';
import { useWording } from '../../lib/wording';
import { IconButton } from './Button';
import { Text } from './Text';

/** What the shell adds to every signed-in screen. It comes by context because those parts are built from the kit. */
export const ScreenExtras = createContext<{ notices: ReactNode; signedInAs: string } | null>(null);

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** One of the five tabs: a large title, the signed-in name and the Settings button. */
  tab?: boolean;
  /** A large title and no back button, for a screen with nothing behind it. */
  root?: boolean;
  actions?: ReactNode;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  /** An `AddButton`. */
  floating?: ReactNode;
  /** False when the content scrolls by itself, as a `List` or a `Pager` does. It then gets no padding. */
  scroll?: boolean;
  children?: ReactNode;
}

/** A screen opened from a link or a notification has nothing behind it. */
export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

const BODY = 'gap-3 px-4 pb-24 pt-2';
const LIST_DRAWING_MS = 50;

export function ScrollBody({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView tabIndex={0} className="flex-1" keyboardShouldPersistTaps="handled" contentContainerClassName={BODY}>
      {children}
    </ScrollView>
  );
}

// Without a deadline, a browser's lists wait for idle time to draw more rows, and Chromium can withhold it for seconds.
if (Platform.OS === 'web') InteractionManager.setDeadline(LIST_DRAWING_MS);

/** A virtualised list with the page's padding and gaps. */
export function List<Item>(list: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> }): ReactNode {
  return (
    <FlatList
      tabIndex={0}
      className="flex-1"
      contentContainerClassName={BODY}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={8}
      windowSize={7}
      {...list}
    />
  );
}

/** Phones are shared, so a screen whose header has no room for the name carries it at its foot. */
function SignedInAs({ name }: { name: string }): ReactNode {
  const { t } = useWording();
  return (
    <Text
      color="muted"
      numberOfLines={1}
      allowFontScaling={false}
      className="px-4 py-0.5 text-center"
      style={TYPE_SCALE.caption}
    >
      {t('kit.signedInAs', { name })}
    </Text>
  );
}

function Header({ title, subtitle, tab, root, actions }: ScreenProps): ReactNode {
  const { t } = useWording();
  const signedInAs = useContext(ScreenExtras)?.signedInAs;
  const large = tab || root;
  const caption = subtitle ?? (tab ? signedInAs : undefined);
  return (
    <View className={`min-h-touch flex-row items-center pr-2 ${large ? 'pb-1 pl-5 pt-3' : 'py-1 pl-1'}`}>
      {!large && <IconButton icon="arrow-back" label={t('common.back')} onPress={goBack} />}
      <View className="flex-1 pr-1">
        <Text role="heading" aria-level={1} size={large ? 'heading' : 'lead'} bold numberOfLines={2}>
          {title}
        </Text>
        {caption ? (
          <Text size="caption" color="muted" numberOfLines={large ? 1 : 2}>
            {caption}
          </Text>
        ) : null}
      </View>
      {actions}
      {tab && (
        <IconButton icon="settings-outline" label={t('settings.title')} onPress={() => router.push('/settings')} />
      )}
    </View>
  );
}

export function Screen(screen: ScreenProps): ReactNode {
  const { tab, footer, floating, scroll = true, children } = screen;
  const { top, bottom, left, right } = useSafeAreaInsets();
  const extras = useContext(ScreenExtras);
  const isFocused = useIsFocused();
  return (
    <View
      role="main"
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingBottom: tab ? 0 : bottom, paddingLeft: left, paddingRight: right }}
    >
      <KeyboardAvoidingView behavior="padding" className="w-full max-w-page flex-1 self-center">
        <Header {...screen} />
        {isFocused && extras && (
          // Several banners at once must still leave room to work on a small phone.
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" className="max-h-[40%] shrink-0 grow-0">
            {extras.notices}
          </ScrollView>
        )}
        <View className="flex-1">
          {scroll ? <ScrollBody>{children}</ScrollBody> : children}
          {floating}
        </View>
        {footer && <View className={`gap-2 px-4 pt-3 ${tab ? 'pb-3' : 'pb-1'}`}>{footer}</View>}
      </KeyboardAvoidingView>
      {extras && !tab && (
        <View className={footer ? '' : 'border-t border-line'}>
          <SignedInAs name={extras.signedInAs} />
        </View>
      )}
    </View>
  );
}
