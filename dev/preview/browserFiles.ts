import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Failure } from '../../contract/errors';
import type { Files } from '../../src/device/files';

const dataUrls = createAsyncStorage('files');

async function blobAt(path: string): Promise<Blob> {
  const dataUrl = await dataUrls.getItem(path);
  if (!dataUrl) throw new Failure('not_found');
  return (await fetch(dataUrl)).blob();
}

function toDataUrl(blob: Blob): Promise<string> {
  return new Promise(resolve => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.readAsDataURL(blob);
  });
}

export const browserFiles: Files = {
  async download({ url, headers }, path) {
    const offline = (): Promise<never> => Promise.reject(new Failure('offline'));
    const reply = await fetch(url, { headers }).catch(offline);
    await dataUrls.setItem(path, await toDataUrl(await reply.blob().catch(offline)));
    return { status: reply.status, headers: Object.fromEntries(reply.headers) };
  },
  exists: async path => (await dataUrls.getAllKeys()).includes(path),
  async move(from, to) {
    await dataUrls.setItem(to, await toDataUrl(await blobAt(from)));
    await dataUrls.removeItem(from);
  },
  readText: async path => (await blobAt(path)).text(),
  uri: async path => URL.createObjectURL(await blobAt(path)),
  async remove(path) {
    const paths = await dataUrls.getAllKeys();
    await dataUrls.removeMany(paths.filter(saved => `${saved}/`.startsWith(`${path}/`)));
  },
};
