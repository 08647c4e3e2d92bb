import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type ThemePreference = 'system' | 'light' | 'dark';

interface ThemeState {
    preference: ThemePreference;
}

interface ThemeActions {
    setPreference: (preference: ThemePreference) => void;
}

/** The preference belongs to the device, so it survives sign-out. */
export const useThemeStore = create<ThemeState & ThemeActions>()(
    persist(
        (set) => ({
            preference: 'system',
            setPreference: (preference) => set({ preference }),
        }),
        { name: 'theme', storage: createJSONStorage(() => AsyncStorage) },
    ),
);
