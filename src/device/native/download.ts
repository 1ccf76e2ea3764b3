import BlobUtil from 'react-native-blob-util';
import { Failure } from '../../../contract/errors';
import type { FileReply, FileRequest } from '../files';
import { removeIfThere, requireRoomBeside } from './disk';

const SILENCE_MS = 45_000;

export async function download(request: FileRequest, path: string): Promise<FileReply> {
  try {
    // A full disk passes for a lost connection on Android, and for a success on iOS.
    return await receive(request, path).finally(() => requireRoomBeside(path));
  } catch (error) {
    await removeIfThere(path);
    throw error;
  }
}

async function receive(request: FileRequest, path: string): Promise<FileReply> {
  const task = BlobUtil.config({ path }).fetch('GET', request.url, request.headers);
  // On Android the library would wait for ever on a line that has gone silent.
  const cancelLater = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => void task.cancel(), SILENCE_MS);
  let silence = cancelLater();
  try {
    const reply = await task.progress((received, total) => {
      clearTimeout(silence);
      silence = cancelLater();
      if (total > 0) request.onProgress?.(Math.min(received / total, 1));
    });
    const { status, headers } = reply.info() as FileReply;
    const entries = Object.entries(headers).map(
      ([name, value]) => [name.toLowerCase(), value] as const,
    );
    return { status, headers: Object.fromEntries(entries) };
  } catch {
    throw new Failure('offline');
  } finally {
    clearTimeout(silence);
  }
}
