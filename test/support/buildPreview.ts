import { build } from 'vite';
import { previewConfig } from '../../dev/server/preview';

export default async function buildPreview() {
  const { NODE_ENV = 'test' } = process.env;
  // Vite reads it to choose React's production build.
  process.env.NODE_ENV = 'production';
  await build(previewConfig());
  process.env.NODE_ENV = NODE_ENV;
}
