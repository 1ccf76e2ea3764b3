import BlobUtil from 'react-native-blob-util';
import { Failure } from '../../../contract/errors';

const SCHEME = 'file://';
const PROBE_BYTES = 64 * 1024;

export const { fs } = BlobUtil;

export function uriOf(path: string): string {
  return SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function pathOf(uri: string): string {
  return decodeURIComponent(uri.slice(SCHEME.length));
}

export async function removeIfThere(path: string): Promise<void> {
  if (await fs.exists(path)) await fs.unlink(path);
}

export async function makeFolderFor(path: string): Promise<void> {
  await fs.mkdir(path.slice(0, path.lastIndexOf('/'))).catch((error: Error & { code?: string }) => {
    if (error.code !== 'EEXIST') throw error;
  });
}

/** Tries a write, because Android's count of free space includes blocks that no app may use. */
export async function requireRoomBeside(path: string): Promise<void> {
  const probe = `${path}.probe`;
  try {
    await fs.writeFile(probe, ' '.repeat(PROBE_BYTES), 'utf8');
  } catch {
    throw new Failure('storage_full');
  } finally {
    await removeIfThere(probe);
  }
}
