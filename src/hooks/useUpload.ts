import { useEffect, useRef, useState } from 'react';
import { isPassing } from '../../contract/errors';
import type { PickedFile } from '../device/pickers';
import { inBackground } from '../utils/inBackground';
import { useAction, type Action } from './useAction';
import { usePhone } from './usePhone';

export type FileSource = 'camera' | 'library' | 'document';

/** Picks a file and sends it. A failed upload can be retried without picking again. */
export function useUpload(
  send: (file: PickedFile, onProgress: (fraction: number) => void) => Promise<unknown>,
): Action<[FileSource | 'again']> & { progress: number; canRetry: boolean } {
  const {
    device: { pickers },
    pickerTurn,
  } = usePhone();
  const [progress, setProgress] = useState(0);
  const [unsent, setUnsent] = useState<PickedFile>();
  const [picked] = useState(() => new Set<PickedFile>());
  const lastAttempt = useRef(Promise.resolve());

  // Picked copies leave with the sheet, once nothing is being sent.
  useEffect(() => {
    const discardAll = (): void => picked.forEach(file => inBackground(file.discard()));
    return () => void lastAttempt.current.then(discardAll, discardAll);
  }, [picked]);

  async function attempt(source: FileSource | 'again'): Promise<void> {
    setProgress(0);
    setUnsent(undefined);
    const file =
      source === 'again'
        ? unsent
        : await pickerTurn(() =>
            source === 'document' ? pickers.document() : pickers.photo(source),
          );
    if (!file) return;
    picked.add(file);
    await send(file, setProgress).catch((error: unknown) => {
      if (isPassing(error)) setUnsent(file);
      throw error;
    });
  }

  const upload = useAction(
    (source: FileSource | 'again') => (lastAttempt.current = attempt(source)),
    'inline',
  );
  return { ...upload, progress, canRetry: !!unsent };
}
