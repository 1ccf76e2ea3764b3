import { readdirSync, readFileSync, type Dirent } from 'node:fs';
import type { Problem } from './problems';

/** What systems and editors leave in folders. */
const strayName = /^[.~#]|~$|\.(bak|swp|tmp)$|^(Thumbs\.db|desktop\.ini|__MACOSX)$/i;
const notText = /\uFFFD|\p{Co}|(?!\t)\p{Cc}/u;

export function listFolder(folder: string): Dirent[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(entry => !strayName.test(entry.name))
    .sort((a, b) => a.name.localeCompare(b.name, 'en', { numeric: true }));
}

/** The same text whichever editor saved it, with every line still in its place. */
export function readText(file: string, problems: Problem[]): string | undefined {
  const lines = new TextDecoder()
    .decode(readFileSync(file))
    .normalize()
    .split(/\r\n?|\n/);
  const line = lines.findIndex(text => notText.test(text)) + 1;
  if (!line) return lines.map(text => text.trimEnd()).join('\n');
  problems.push({ file, line, message: 'Unreadable character: save the file as UTF-8 text' });
}
