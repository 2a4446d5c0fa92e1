import type { Fetch, ServerErrorCode } from '../../../src/api/apiTypes.ts';

/** Replaces one request. `sendRequest` passes it to the server. */
type Fault = (sendRequest: () => Promise<Response>) => Promise<Response>;

/** Returns a `fetch` that applies `fault` to each record write whose number, from 1, matches. */
export function injectWriteFault(isTarget: (writeNumber: number) => boolean, fault: Fault): Fetch {
  let writeCount = 0;
  return (url, init) => {
    const sendRequest = () => fetch(url, init);
    return init.method === 'PUT' && isTarget(++writeCount) ? fault(sendRequest) : sendRequest();
  };
}

/** Lets the server process the request, and fails as if the connection had then dropped. */
export async function dropResponse(sendRequest: () => Promise<Response>): Promise<never> {
  await (await sendRequest()).text();
  throw new TypeError('Network request failed');
}

/** Returns a `fetch` that answers in the server's place while a request matches `failingRequests`. */
export function createFailingNetwork(status: number, code: ServerErrorCode) {
  const network = {
    /** Matches the method and the path, such as `GET /profiles`. */
    failingRequests: null as RegExp | null,
    fetch: (url: string, init: RequestInit) =>
      network.failingRequests?.test(`${init.method} ${new URL(url).pathname}`)
        ? Promise.resolve(Response.json({ code, message: 'injected' }, { status }))
        : fetch(url, init),
  };
  return network;
}
