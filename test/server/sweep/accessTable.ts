import { readFileSync } from 'node:fs';

/** For each route, its rows: what each caller gets from each form of its request. */
export const accessTable = {};

let callers;
for (const line of readFileSync(new URL('accessTable.txt', import.meta.url), 'utf8').split('\n')) {
  if (line.startsWith(' ')) callers = line.trim().split(/ +/);
  if (!/^[A-Z]/.test(line)) continue;
  const [method, path, ...cells] = line.split(/ +/);
  (accessTable[`${method} ${path}`] ??= []).push(
    Object.fromEntries(callers.map((caller, column) => [caller, cells[column]])),
  );
}
