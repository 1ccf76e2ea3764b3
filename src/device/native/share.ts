import ShareSheet from 'react-native-share';
import type { Share } from '../system';
import { fs, makeFolderFor, pathOf, removeIfThere, uriOf } from './disk';

/** The library's FileProvider serves the cache alone, so other apps get a copy from there. */
const SHARED_FOLDER = `${fs.dirs.CacheDir}/shared`;
const UNSAFE_IN_FILE_NAME = /[/\\:*?"<>|]/g;

/** The receiving app reads after the sheet has closed, so a copy lasts until the next share or launch. */
export function removeSharedCopy(): Promise<void> {
  return removeIfThere(SHARED_FOLDER);
}

export const share: Share = {
  async text(message) {
    await ShareSheet.open({ message, failOnCancel: false });
  },
  async file({ uri, name, mime }) {
    const copy = `${SHARED_FOLDER}/${name.replace(UNSAFE_IN_FILE_NAME, '-')}`;
    await removeSharedCopy();
    await makeFolderFor(copy);
    await fs.cp(pathOf(uri), copy);
    await ShareSheet.open({ url: uriOf(copy), type: mime, failOnCancel: false });
  },
};
