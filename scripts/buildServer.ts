import { build } from 'esbuild';
import { cp, rm } from 'node:fs/promises';

const outdir = 'dist/server';

await rm(outdir, { recursive: true, force: true });
const { metafile } = await build({
  entryPoints: ['server/main.ts', 'server/commands/*.ts'],
  entryNames: '[name]',
  outdir,
  bundle: true,
  splitting: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  metafile: true,
});
await cp('server/db/migrations', `${outdir}/migrations`, { recursive: true });

const strays = Object.keys(metafile.inputs).filter(path => /^(dev|test|bench)\//.test(path));
if (strays.length > 0) throw new Error(`The server must not hold ${strays.join(', ')}`);
console.log(`Built ${outdir}`);
