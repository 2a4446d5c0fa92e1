import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import { buffer } from 'node:stream/consumers';

export type Resource = { status: number; contentType: string; body: Buffer };

/** Uses node:http because `fetch` gives up after 5 minutes, which a cold bundle can exceed. */
export async function fetchResource(url: string): Promise<Resource> {
  const [response] = (await once(get(url, { agent: false }), 'response')) as [IncomingMessage];
  return {
    status: response.statusCode ?? 502,
    contentType: response.headers['content-type'] ?? 'application/octet-stream',
    body: await buffer(response),
  };
}
