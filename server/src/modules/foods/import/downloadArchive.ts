import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { unzipSync } from 'fflate';
import { OperatorError } from '../../../cli/OperatorError.ts';

const MAX_SIZE_BYTES = 200 * 1024 * 1024;

type DownloadRequest = {
  url: string;
  /** The longest wait for the response, and for each further part of it. */
  idleTimeoutMs: number;
  fileNames: readonly string[];
  outputDirectory: string;
};

async function fetchBytes(url: string, idleTimeoutMs: number): Promise<Buffer> {
  const controller = new AbortController();
  const idleTimer = setTimeout(
    () => controller.abort(new Error(`no data for ${idleTimeoutMs} ms`)),
    idleTimeoutMs,
  );
  try {
    const response = await fetch(url, { signal: controller.signal });
    if (!response.ok || !response.body) throw new Error(`HTTP status ${response.status}`);
    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    for await (const chunk of response.body) {
      idleTimer.refresh();
      byteCount += chunk.length;
      if (byteCount > MAX_SIZE_BYTES) throw new Error(`more than ${MAX_SIZE_BYTES} bytes`);
      chunks.push(chunk);
    }
    return Buffer.concat(chunks);
  } finally {
    clearTimeout(idleTimer);
    controller.abort();
  }
}

/** Downloads a ZIP archive and extracts `fileNames`, from any depth, into `outputDirectory`. */
export async function downloadArchive(request: DownloadRequest): Promise<void> {
  const { url, idleTimeoutMs, fileNames, outputDirectory } = request;
  try {
    const files = unzipSync(await fetchBytes(url, idleTimeoutMs), {
      filter: ({ name, originalSize }) =>
        fileNames.includes(path.basename(name)) && originalSize <= MAX_SIZE_BYTES,
    });
    for (const [name, content] of Object.entries(files)) {
      await writeFile(path.join(outputDirectory, path.basename(name)), content);
    }
  } catch (error) {
    const { message, cause } = error as Error & { cause?: NodeJS.ErrnoException };
    throw new OperatorError(cause?.code ?? cause?.message ?? message);
  }
}
