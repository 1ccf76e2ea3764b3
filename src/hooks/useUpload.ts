import { useState } from 'react';
import { isPassing } from '../../contract/errors';
import type { PickedFile } from '../device/pickers';
import { useAction, type Action } from './useAction';
import { usePhone } from './usePhone';

export type FileSource = 'camera' | 'library' | 'document';

/** Picks a file and sends it. A failed upload can be retried without picking again. */
export function useUpload(
  send: (file: PickedFile, onProgress: (fraction: number) => void) => Promise<unknown>,
): Action<[FileSource | 'again']> & { progress: number; canRetry: boolean } {
  const { pickers } = usePhone().device;
  const [progress, setProgress] = useState(0);
  const [unsent, setUnsent] = useState<PickedFile>();

  const upload = useAction(async (source: FileSource | 'again') => {
    setProgress(0);
    setUnsent(undefined);
    const file =
      source === 'again'
        ? unsent
        : await (source === 'document' ? pickers.document() : pickers.photo(source));
    if (!file) return;
    await send(file, setProgress).catch((error: unknown) => {
      if (isPassing(error)) setUnsent(file);
      throw error;
    });
  }, 'inline');
  return { ...upload, progress, canRetry: !!unsent };
}
