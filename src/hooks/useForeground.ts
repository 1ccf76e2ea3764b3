import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls back each time the app returns from the background. */
export function useForeground(onReturn: () => void): void {
  const returned = useEffectEvent(onReturn);
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      state => state === 'active' && returned(),
    );
    return () => subscription.remove();
  }, []);
}
