import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useId, useRef, useState } from 'react';
import type { Account } from '../../services/account';
import { inBackground } from '../../utils/inBackground';
import { useAccount } from '../useAccount';
import { usePhone } from '../usePhone';
import { useLocalQuery } from './useApiQuery';

export function keptPath(account: Account, fileKey: string): string {
  return `${account.folder}/kept/${fileKey}`;
}

/** Brings a private file to the phone and gives its address there. Unless kept, it leaves with the screen. */
export function useFile(
  fileKey: string,
  keep: boolean,
  passingSize: 'whole' | 'portrait' = 'whole',
): UseQueryResult<string> & { progress: number } {
  const account = useAccount();
  const { files } = usePhone().device;
  const [progress, setProgress] = useState(0);
  const viewId = useId().replace(/\W/g, '');
  const path = keep ? keptPath(account, fileKey) : `${account.passingFolder}/${viewId}-${fileKey}`;

  const onScreen = useRef<string>(undefined);
  useEffect(() => {
    onScreen.current = path;
    return () => {
      onScreen.current = undefined;
      if (!keep) inBackground(files.remove(path));
    };
  }, [files, keep, path]);

  const query = useLocalQuery([path], async () => {
    if (!(await files.exists(path))) {
      const { url } = await account.api.call('GET /files/:id/link', { params: { id: fileKey } });
      await account.api.download(keep ? url : `${url}&size=${passingSize}`, path, setProgress);
    }
    const uri = await files.uri(path);
    // The screen may have closed while the file was on its way.
    if (!keep && onScreen.current !== path) await files.remove(path);
    return uri;
  });
  return { ...query, progress };
}
