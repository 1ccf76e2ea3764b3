import type { InlineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

/** The browser preview. It reaches the server under `/api`, so that both share an origin. */
export function previewConfig(serverUrl?: string, port: number = 0): InlineConfig {
  const proxy = {
    '/api': { target: serverUrl, ws: true, rewrite: (path: string) => path.slice('/api'.length) },
  };
  const listening = { host: '127.0.0.1', port, strictPort: true, proxy };
  return {
    configFile: false,
    root: 'dev/preview',
    logLevel: 'error',
    plugins: [rnw({ babel: { plugins: ['react-native-worklets/plugin'] } })],
    build: { outDir: '../../dist/preview', emptyOutDir: true },
    server: listening,
    preview: listening,
  };
}
