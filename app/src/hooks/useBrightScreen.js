import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { brighten } from '../services/brightness';

/** Keeps the screen at full brightness while it is in view, for a desk's scanner. */
export function useBrightScreen() {
  useFocusEffect(
    useCallback(() => {
      let restore = brighten();
      const subscription = AppState.addEventListener('change', state => {
        if (state === 'active') restore ??= brighten();
        else restore = void restore?.();
      });
      return () => {
        subscription.remove();
        restore?.();
      };
    }, []),
  );
}
