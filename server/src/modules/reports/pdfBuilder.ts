import path from 'node:path';
import { Piscina } from 'piscina';
import type { Config } from '../../config/config.ts';
import { HttpError } from '../../http/HttpError.ts';
import type { PdfTask } from './pdfWorker.ts';
import type { ReportRequest } from './reportData.ts';

const MAX_THREAD_COUNT = 2;
const MAX_QUEUE_SIZE = 20;
const IDLE_TIMEOUT_MS = 300_000;
const RETRY_AFTER_SECONDS = 10;

/** `.js` in the compiled build, and `.ts` when the server runs from source. */
const MODULE_EXTENSION = path.extname(import.meta.filename);

export type BuildPdf = (request: ReportRequest) => Promise<Uint8Array>;

/** Builds on worker threads, which start on demand, so that layout never blocks other requests. */
export function createPdfBuilder(config: Config): BuildPdf {
  const threadPool = new Piscina<PdfTask, Uint8Array>({
    filename: path.join(import.meta.dirname, `pdfWorker${MODULE_EXTENSION}`),
    name: 'buildReportPdf',
    execArgv: MODULE_EXTENSION === '.ts' ? ['--import', 'tsx'] : [],
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
  });

  return async (request) => {
    if (threadPool.queueSize >= MAX_QUEUE_SIZE) {
      throw new HttpError('rate_limited', `The report queue is full at ${MAX_QUEUE_SIZE} tasks`, {
        retryAfterSeconds: RETRY_AFTER_SECONDS,
      });
    }
    return threadPool.run({ config, request });
  };
}
