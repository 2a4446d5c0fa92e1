import { createServer } from 'node:http';
import { findFreePort, listenOnLoopback, LOOPBACK_HOST } from '../../dev/node/support/loopback.ts';
import { startMetroServer, type MetroServer } from '../../dev/node/support/metroServer.ts';
import { fetchResource, type Resource } from './fetchResource.ts';

type PreviewServer = { url: string; stop: () => Promise<void> };

async function startTestMetro(): Promise<MetroServer> {
  return startMetroServer({
    port: await findFreePort(),
    expoArguments: ['--localhost', '--max-workers', '2'],
    // CI turns the file watcher off.
    environment: { CI: '1' },
  });
}

/**
 * Serves the preview, in production mode, from a cache in front of Metro, so that a run bundles
 * once. Metro starts at the first request, unless METRO_URL names a running one.
 */
export async function startPreviewServer(): Promise<PreviewServer> {
  const resourcesByPath = new Map<string, Promise<Resource>>();
  let ownMetro: Promise<MetroServer> | undefined;

  async function loadResource(resourcePath: string): Promise<Resource> {
    const metroUrl = process.env.METRO_URL ?? (await (ownMetro ??= startTestMetro())).url;
    const resource = await fetchResource(`${metroUrl}${resourcePath}`);
    if (resourcePath !== '/index.html') return resource;
    const html = resource.body.toString().replace('dev=true', 'dev=false&minify=false');
    return { ...resource, body: Buffer.from(html) };
  }

  const server = createServer((request, response) => {
    const resourcePath = (request.url ?? '/').replace(/^\/index\.html\?.*/, '/index.html');
    const resource = resourcesByPath.get(resourcePath) ?? loadResource(resourcePath);
    resourcesByPath.set(resourcePath, resource);
    resource.then(
      ({ status, contentType, body }) =>
        response
          .writeHead(status, { 'Content-Type': contentType, 'Cache-Control': 'max-age=86400' })
          .end(body),
      (error) => response.writeHead(502).end(String(error)),
    );
  });
  const port = await listenOnLoopback(server);

  return {
    url: `http://${LOOPBACK_HOST}:${port}`,
    async stop() {
      server.closeAllConnections();
      server.close();
      await (await ownMetro)?.stop();
    },
  };
}

async function fetchText(url: URL): Promise<string> {
  const { status, body } = await fetchResource(url.href);
  if (status !== 200) {
    throw new Error(`${url.pathname} returned ${status}: ${body.toString().slice(0, 2000)}`);
  }
  return body.toString();
}

/** Resolves when the preview's bundle is cached, and rejects with Metro's error if it fails. */
export async function buildPreviewBundle(previewUrl: string): Promise<void> {
  const html = await fetchText(new URL('/index.html', previewUrl));
  const bundlePath = /src="([^"]+\.bundle[^"]*)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error('dev/public/index.html has no script with a .bundle source');
  await fetchText(new URL(bundlePath.replaceAll('&amp;', '&'), previewUrl));
}
