import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { usePhone } from './usePhone';

/** Calls back each time the app returns from the background, with how long it was away. */
export function useForeground(onReturn: (awayMs: number) => void): void {
  const { clock } = usePhone();
  const returned = useEffectEvent(onReturn);
  useEffect(() => {
    let leftAt: number | undefined;
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') leftAt = clock.now();
      if (state !== 'active' || leftAt === undefined) return;
      returned(Math.abs(clock.now() - leftAt));
      leftAt = undefined;
    });
    return () => subscription.remove();
  }, [clock]);
}
