/** Where a request goes and, with `accessToken`, who sends it. */
export type ApiCaller = { apiUrl: string; accessToken?: string };

type HttpMethod = 'GET' | 'POST' | 'PUT' | 'DELETE';

export class ApiStatusError extends Error {
  readonly status: number;

  constructor(message: string, status: number) {
    super(message);
    this.status = status;
  }
}

export function createRequestHeaders({ accessToken }: ApiCaller): Record<string, string> {
  return {
    'Content-Type': 'application/json',
    ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
  };
}

/** Returns the parsed response body. Rejects with `ApiStatusError` unless the status is 2xx. */
export async function sendRequest<ResponseBody = unknown>(
  caller: ApiCaller,
  method: HttpMethod,
  path: string,
  body?: unknown,
  headers?: Record<string, string>,
): Promise<ResponseBody> {
  const response = await fetch(`${caller.apiUrl}${path}`, {
    method,
    headers: { ...createRequestHeaders(caller), ...headers },
    body: body === undefined ? undefined : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    const message = `${method} ${path} returned ${response.status}: ${text}`;
    throw new ApiStatusError(message, response.status);
  }
  return text === '' ? (undefined as ResponseBody) : JSON.parse(text);
}
