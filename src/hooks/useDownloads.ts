import { useMemo } from 'react';
import { useStore } from 'zustand';
import { isOpenTo, type Download } from '../offline/library';
import { useAccount } from './useAccount';

/** The modules on this phone that the user may open. */
export function useDownloads(): Download[] {
  const { id, library } = useAccount();
  const downloads = useStore(library.state);
  return useMemo(
    () => Object.values(downloads).filter(download => isOpenTo(download, id)),
    [downloads, id],
  );
}

export function useDownload(moduleId: string): Download | undefined {
  const { library, downloader } = useAccount();
  return useStore(library.state, () => downloader.find(moduleId));
}

/** From 0 to 1 while the module is downloading. */
export function useDownloadProgress(moduleId: string): number | undefined {
  return useStore(useAccount().downloader.progress, progress => progress[moduleId]);
}
