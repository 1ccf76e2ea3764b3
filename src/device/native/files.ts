import type { Files } from '../files';
import { fs, makeFolderFor, removeIfThere, uriOf } from './disk';
import { download } from './download';

function absolute(path: string): string {
  return `${fs.dirs.DocumentDir}/lonsira/${path}`;
}

export const files: Files = {
  download: (request, path) => download(request, absolute(path)),
  exists: path => fs.exists(absolute(path)),
  async move(from, to) {
    await makeFolderFor(absolute(to));
    await removeIfThere(absolute(to));
    await fs.mv(absolute(from), absolute(to));
  },
  readText: path => fs.readFile(absolute(path), 'utf8') as Promise<string>,
  uri: path => Promise.resolve(uriOf(absolute(path))),
  remove: path => removeIfThere(absolute(path)),
};
