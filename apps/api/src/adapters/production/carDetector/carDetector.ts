import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { Box } from '@carspotting/domain/photoEdits';
import pLimit from 'p-limit';
import type { Logger } from 'pino';
import sharp from 'sharp';
import type { CarDetector } from '../../carDetector';
import { selectMainCar, type ModelOutput } from './modelOutput';

const INPUT_EDGE = 300;

export interface CarDetectorOptions {
  workerUrl?: URL;
  /** The longest wait for the worker to become free, and then the longest wait for its answer. */
  timeoutMs?: number;
}

export interface WorkerCarDetector extends CarDetector {
  close(): Promise<void>;
}

/** Detects cars one at a time in a worker thread, which starts on first use. A failure or a timeout gives null. */
export function createCarDetector(
  logger: Logger,
  { workerUrl = new URL('inferenceWorker.mjs', import.meta.url), timeoutMs = 15_000 }: CarDetectorOptions = {},
): WorkerCarDetector {
  const runExclusively = pLimit(1);
  let worker: Worker | undefined;

  function startWorker(): Worker {
    // `stdout` and `stderr` keep LiteRT's start-up messages out of the log.
    const newWorker = new Worker(workerUrl, { execArgv: [], stdout: true, stderr: true });
    newWorker.stdout.resume();
    newWorker.stderr.resume();
    newWorker.on('error', (error) => logger.warn({ err: error }, 'Car detection worker failed'));
    return newWorker;
  }

  async function stopWorker(): Promise<void> {
    const stoppingWorker = worker;
    worker = undefined;
    await stoppingWorker?.terminate();
  }

  async function runModel(pixels: Buffer): Promise<ModelOutput> {
    worker ??= startWorker();
    try {
      worker.postMessage({ pixels, shape: [1, INPUT_EDGE, INPUT_EDGE, 3] });
      const [output] = await once(worker, 'message', { signal: AbortSignal.timeout(timeoutMs) });
      return output;
    } catch (error) {
      await stopWorker();
      throw error;
    }
  }

  async function detectCar(image: Buffer): Promise<Box | null> {
    const queueTimeout = AbortSignal.timeout(timeoutMs);
    try {
      return await runExclusively(async () => {
        queueTimeout.throwIfAborted();
        // As for renditions, these options conceal faults in the coded data of an original.
        const pixels = await sharp(image, { failOn: 'error', unlimited: true })
          .resize(INPUT_EDGE, INPUT_EDGE, { fit: 'fill' })
          .removeAlpha()
          .raw()
          .toBuffer();
        return selectMainCar(await runModel(pixels));
      });
    } catch (error) {
      logger.warn({ err: error }, 'Car detection failed');
      return null;
    }
  }

  return { detectCar, close: () => runExclusively(stopWorker) };
}
