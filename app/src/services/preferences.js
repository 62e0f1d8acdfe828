import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { storage } from './storage';

/** What the app must know before a vault is open. It is not encrypted, so it holds no health data. */
export const usePreferences = create(
  persist(() => ({ language: null, userId: null, biometricLock: false, clockOffset: 0 }), {
    name: 'preferences',
    version: 1,
    storage: createJSONStorage(() => storage),
    skipHydration: true,
  }),
);
