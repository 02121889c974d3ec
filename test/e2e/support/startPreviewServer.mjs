import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {build, preview} from 'vite';

const CONFIG_FILE = fileURLToPath(new URL('../../../dev/vite.config.mts', import.meta.url));

/**
 * Serves a production build of the preview on a free loopback port. When PREVIEW_URL names a
 * running server, it builds and starts nothing.
 */
export async function startPreviewServer() {
  if (process.env.PREVIEW_URL) {
    return {url: process.env.PREVIEW_URL, close: async () => {}};
  }
  // Jest sets NODE_ENV to `test`, for which Vite would bundle React's development build.
  const previousNodeEnv = process.env.NODE_ENV ?? 'production';
  process.env.NODE_ENV = 'production';
  const outDir = await mkdtemp(join(tmpdir(), 'sidelight-preview-'));
  const config = {configFile: CONFIG_FILE, logLevel: 'warn', build: {outDir}, preview: {port: 0}};
  await build(config);
  const server = await preview(config);
  process.env.NODE_ENV = previousNodeEnv;
  return {
    url: server.resolvedUrls.local[0],
    async close() {
      await server.close();
      await rm(outDir, {recursive: true});
    },
  };
}
