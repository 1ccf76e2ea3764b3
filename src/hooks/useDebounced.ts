import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 400;

/** The value once typing pauses, so that a search costs one request. */
export function useDebounced(value: string): string {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return value && settled;
}
