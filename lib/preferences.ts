import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Alert } from '../core/alerts/schema';
import { i18n, languageFor, type Language } from '../core/languages';

/** Choices that belong to this phone. What was silenced is turned back on when someone else signs in. */
export interface Preferences {
  language: Language;
  largerText: boolean;
  /** Kinds that raise no notification here. An urgent alert is never muted. */
  mutedAlertKinds: Alert['kind'][];
  doseReminders: boolean;
}

export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      language: languageFor(getLocales()[0]?.languageTag),
      largerText: false,
      mutedAlertKinds: [],
      doseReminders: true,
    }),
    { name: 'preferences', storage: createJSONStorage(() => AsyncStorage) },
  ),
);

export const setPreferences = (changes: Partial<Preferences>): void => void usePreferences.setState(changes);

function applyLanguage({ language }: Preferences): void {
  if (i18n.language !== language) void i18n.changeLanguage(language);
}

applyLanguage(usePreferences.getState());
usePreferences.subscribe(applyLanguage);
