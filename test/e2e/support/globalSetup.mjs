import {startPreviewServer} from './startPreviewServer.mjs';

export default async function setUpPreview() {
  globalThis.previewServer = await startPreviewServer();
  process.env.PREVIEW_URL = globalThis.previewServer.url;
}
