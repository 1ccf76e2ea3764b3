import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const BUDGET_BYTES = 5_500_000;
const NOT_FOR_PHONES = /^(dev|test|bench|server|content)\/|(^|\/)node_modules\/zod\//;
const COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const entry = process.argv[2] ?? 'index.js';

function run(command: string, args: string[]): void {
  execFileSync(command, args, { stdio: ['ignore', 'ignore', 'inherit'] });
}

/** Runs Metro and Hermes with the options of a native release build. */
function build(platform: string): { bytecode: string; sourceMap: string } {
  const script = `dist/${platform}.js`;
  const sourceMap = `${script}.map`;
  const bytecode = `dist/${platform}.hbc`;
  run(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    `--entry-file=${entry}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${script}`,
    `--sourcemap-output=${sourceMap}`,
    `--assets-dest=dist/${platform}-assets`,
  ]);
  const compiler = `node_modules/hermes-compiler/hermesc/${COMPILERS[process.platform]}`;
  run(compiler, ['-emit-binary', '-O', '-output-source-map', '-w', '-out', bytecode, script]);
  return { bytecode, sourceMap };
}

function strayFiles(sourceMap: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMap, 'utf8')) as { sources: string[] };
  return sources
    .map(source => path.relative('.', source).replaceAll(path.sep, '/'))
    .filter(source => NOT_FOR_PHONES.test(source));
}

function megabytes(bytes: number): string {
  return `${(bytes / 1_000_000).toFixed(2)} MB`;
}

function fail(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

mkdirSync('dist', { recursive: true });
for (const platform of ['android', 'ios']) {
  const { bytecode, sourceMap } = build(platform);
  const { size } = statSync(bytecode);
  const strays = strayFiles(sourceMap);
  console.log(`${bytecode}: ${megabytes(size)}`);
  if (size > BUDGET_BYTES) fail(`${bytecode} is over the limit of ${megabytes(BUDGET_BYTES)}.`);
  if (strays.length > 0)
    fail([`${bytecode} holds files that must not ship:`, ...strays].join('\n  '));
}
