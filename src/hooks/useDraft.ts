import { useEffect, useState } from 'react';
import { inBackground } from '../utils/inBackground';
import { useAccount } from './useAccount';

/** Typed text that survives leaving the screen, and the app being killed. */
export function useDraft(name: string): [text: string, setText: (text: string) => void] {
  const { drafts } = useAccount();
  const [text, setText] = useState('');
  const key = `typed/${name}`;
  useEffect(
    () =>
      inBackground(drafts.get<string>(key).then(saved => setText(typed => typed || (saved ?? '')))),
    [drafts, key],
  );

  function change(typed: string): void {
    setText(typed);
    inBackground(typed ? drafts.set({ [key]: typed }) : drafts.remove([key]));
  }
  return [text, change];
}
