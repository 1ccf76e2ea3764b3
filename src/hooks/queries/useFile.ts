import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useId, useState } from 'react';
import { inBackground } from '../../utils/inBackground';
import { useAccount } from '../useAccount';
import { usePhone } from '../usePhone';
import { useLocalQuery } from './useApiQuery';

/** Brings a private file to the phone and gives its address there. Unless kept, it leaves with the screen. */
export function useFile(
  fileKey: string,
  keep: boolean,
): UseQueryResult<string> & { progress: number } {
  const account = useAccount();
  const { files } = usePhone().device;
  const [progress, setProgress] = useState(0);
  const viewId = useId().replace(/\W/g, '');
  const path = keep
    ? `${account.folder}/kept/${fileKey}`
    : `${account.passingFolder}/${viewId}-${fileKey}`;

  useEffect(() => () => void (keep || inBackground(files.remove(path))), [files, keep, path]);

  const query = useLocalQuery([path], async () => {
    if (!(await files.exists(path))) {
      const { url } = await account.api.call('GET /files/:id/link', { params: { id: fileKey } });
      await account.api.download(url, path, setProgress);
    }
    return files.uri(path);
  });
  return { ...query, progress };
}
