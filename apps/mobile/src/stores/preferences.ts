import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const appLanguages = ['az', 'en'] as const;
type AppLanguage = (typeof appLanguages)[number];

interface Preferences {
  language: AppLanguage;
  /** Where the member is working. */
  branchId: string | null;
  /** The same branch, or what only a report can show: a deactivated one, or null for them all. */
  reportBranchId: string | null;
}

export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      language: getLocales()[0].languageCode === 'az' ? 'az' : 'en',
      branchId: null,
      reportBranchId: null,
    }),
    {
      name: 'mohur.preferences',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);
