export default async function tearDownPreview() {
  await globalThis.previewServer.close();
}
