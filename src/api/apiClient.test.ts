import { createJsonResponse } from '../../dev/app/inMemoryServer/routing';
import { createApiClient } from './apiClient';
import { unwrapResponse } from './unwrapResponse';

function requestProfiles(fetch, options = {}) {
  const api = createApiClient({ apiUrl: 'https://api.invalid', fetch });
  return unwrapResponse(api.GET('/profiles', options));
}

function waitForAbort(_url, { signal }) {
  return new Promise((_, reject) => {
    if (signal.aborted) reject(signal.reason);
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

afterEach(() => jest.restoreAllMocks());

it("throws the server's code, status and fields", async () => {
  const body = { code: 'invalid_request', message: 'name: required', fields: { name: 'required' } };

  const request = requestProfiles(async () => createJsonResponse(body, 400));

  await expect(request).rejects.toMatchObject({
    code: body.code,
    status: 400,
    fields: body.fields,
  });
});

it("reports a captive portal's page as a network error", async () => {
  const request = requestProfiles(async () => new Response('<html></html>'));

  await expect(request).rejects.toMatchObject({ code: 'network', status: 0 });
});

it('reports a timeout', async () => {
  const timeoutController = new AbortController();
  jest.spyOn(AbortSignal, 'timeout').mockReturnValue(timeoutController.signal);

  const request = requestProfiles(waitForAbort);
  timeoutController.abort();

  await expect(request).rejects.toMatchObject({ code: 'timeout', status: 0 });
});

it("aborts the request with the caller's signal", async () => {
  const controller = new AbortController();

  const request = requestProfiles(waitForAbort, { signal: controller.signal });
  controller.abort();

  await expect(request).rejects.toMatchObject({ status: 0 });
});

it('returns a binary body unchanged', async () => {
  const bytes = Uint8Array.of(0, 255, 128);

  const data = await requestProfiles(async () => new Response(bytes), { parseAs: 'arrayBuffer' });

  expect([...new Uint8Array(data)]).toEqual([...bytes]);
});
