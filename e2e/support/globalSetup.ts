import { assertServerPackagesInstalled } from '../../dev/node/support/apiServer.ts';
import { startTestBackend } from './startTestBackend.ts';
import { startPreviewServer } from './previewServer.ts';
import { writeRunSettings } from './runSettings.ts';

/** Starts what the whole run shares, and returns the teardown. */
export default async function setUpRun(): Promise<() => Promise<void>> {
  assertServerPackagesInstalled();
  const { stop: stopBackend, ...backend } = await startTestBackend();
  const preview = await startPreviewServer();
  writeRunSettings({ backend, previewUrl: preview.url });

  return async () => {
    await Promise.all([preview.stop(), stopBackend()]);
  };
}
