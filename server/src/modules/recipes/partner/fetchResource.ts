type FetchLimits = { timeoutMs: number; maxSizeBytes: number };

/** `timeoutMs` covers the whole body. A redirect is an error, so no other origin is contacted. */
export async function fetchResource(
  url: string,
  { timeoutMs, maxSizeBytes }: FetchLimits,
): Promise<{ bytes: Buffer; contentType: string }> {
  const response = await fetch(url, { redirect: 'error', signal: AbortSignal.timeout(timeoutMs) });
  if (!response.ok || !response.body) {
    await response.body?.cancel();
    throw new Error(`response status is ${response.status}`);
  }

  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body) {
    byteCount += chunk.length;
    if (byteCount > maxSizeBytes) throw new Error(`response exceeds ${maxSizeBytes} bytes`);
    chunks.push(chunk);
  }
  return { bytes: Buffer.concat(chunks), contentType: response.headers.get('content-type') ?? '' };
}
