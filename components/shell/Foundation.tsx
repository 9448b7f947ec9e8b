import { setBackgroundColorAsync } from 'expo-system-ui';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { i18n } from '../../core/languages';
import { wordingFor } from '../../core/languages/wording';
import { usePreferences } from '../../lib/preferences';
import { ThemeContext, useChosenTheme } from '../../lib/theme';
import { PHONE_CONVENTIONS, WordingContext } from '../../lib/wording';
import { Overlays } from '../kit/Overlays';
import { ThemeScope } from '../kit/ThemeScope';

/** What the kit needs above it: the theme, the language, and a place for dialogs and messages. */
export function Foundation({ children }: { children: ReactNode }): ReactNode {
  const theme = useChosenTheme();
  const language = usePreferences((preferences) => preferences.language);
  const wording = useMemo(() => wordingFor(language, PHONE_CONVENTIONS), [language]);

  useEffect(() => void setBackgroundColorAsync(theme.colors.page), [theme]);
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <ThemeContext value={theme}>
          <WordingContext value={wording}>
            <StatusBar style="auto" />
            <ThemeScope>
              {children}
              <Overlays />
            </ThemeScope>
          </WordingContext>
        </ThemeContext>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}
