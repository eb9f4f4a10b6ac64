import { startPreviewServer } from './previewServer';

export default async function setUpPreview() {
  const { url, stopServer } = await startPreviewServer();
  // Workers load the configuration again, and read their base URL from this variable.
  process.env.PREVIEW_URL = url;
  return stopServer;
}
