import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { usePhone } from './usePhone';

/** Calls back each time the app returns from the background, with how long it was away. */
export function useForeground(onReturn: (awayMs: number) => void): void {
  const { clock } = usePhone();
  const returned = useEffectEvent(onReturn);
  useEffect(() => {
    let left: { at: number; ticks: number } | undefined;
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') left = { at: clock.now(), ticks: clock.ticks() };
      if (state !== 'active' || !left) return;
      returned(Math.max(Math.abs(clock.now() - left.at), clock.ticks() - left.ticks));
      left = undefined;
    });
    return () => subscription.remove();
  }, [clock]);
}
