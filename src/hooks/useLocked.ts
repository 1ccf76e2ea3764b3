import type { Module } from '../../contract/api/modules';
import { useRecords } from './useAccount';
import { useDownload } from './useDownloads';

export function useLocked(module: Module | undefined): boolean {
  const unlocks = useRecords('unlocks');
  const download = useDownload(module?.id ?? '');
  return !!module?.creditCost && !unlocks[module.id] && download?.module.version !== module.version;
}
