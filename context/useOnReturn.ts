import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` each time the user comes back to the app. */
export function useOnReturn(listener: () => unknown): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  }, [listener]);
}
