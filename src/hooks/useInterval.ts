import { useEffect, useEffectEvent } from 'react';

export function useInterval(onTick: () => void, everyMs: number): void {
  const tick = useEffectEvent(onTick);
  useEffect(() => {
    const timer = setInterval(() => tick(), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
}
