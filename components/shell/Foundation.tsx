import { setBackgroundColorAsync } from 'expo-system-ui';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { i18n, languageFor } from '../../core/languages';
import { wordingFor } from '../../core/languages/wording';
import { ThemeContext, useChosenTheme } from '../../lib/theme';
import { PHONE_CONVENTIONS, WordingContext } from '../../lib/wording';
import { GestureRoot } from '../kit/motion';
import { Overlays } from '../kit/Overlays';
import { ThemeScope } from '../kit/ThemeScope';

/** What the kit needs above it: the theme, the language, and a place for dialogs and messages. */
export function Foundation({ children }: { children: ReactNode }): ReactNode {
  const theme = useChosenTheme();
  const language = languageFor(useTranslation(undefined, { i18n }).i18n.language);
  const wording = useMemo(() => wordingFor(language, PHONE_CONVENTIONS), [language]);

  useEffect(() => void setBackgroundColorAsync(theme.colors.page), [theme]);
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  return (
    <GestureRoot>
      <ThemeContext value={theme}>
        <WordingContext value={wording}>
          <StatusBar style="auto" />
          <ThemeScope>
            {children}
            <Overlays />
          </ThemeScope>
        </WordingContext>
      </ThemeContext>
    </GestureRoot>
  );
}
