import { useState } from 'react';
import { useForeground } from './useForeground';
import { useInterval } from './useInterval';
import { usePhone } from './usePhone';

export function useNow(everyMs: number): number {
  const { clock } = usePhone();
  const [now, setNow] = useState(() => clock.now());
  useInterval(() => setNow(clock.now()), everyMs);
  useForeground(() => setNow(clock.now()));
  return now;
}
