export interface QueueRunner {
  /** Runs a pass now, or after the running one. Resolves when no pass is running, and never rejects. */
  drain(): Promise<void>;
  stop(): void;
}

/**
 * Runs one `runPass` at a time. `runPass` resolves to the delay in milliseconds before the next pass, or to null when
 * nothing is waiting. After a pass that throws, the next follows in `errorDelayMs`.
 */
export function createQueueRunner(runPass: () => Promise<number | null>, errorDelayMs: number): QueueRunner {
  let currentRun: Promise<void> | null = null;
  let isPassRequested = false;
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function runRequestedPasses(): Promise<void> {
    let delayMs: number | null;
    do {
      isPassRequested = false;
      delayMs = await runPass().catch(() => errorDelayMs);
    } while (isPassRequested && !isStopped);
    currentRun = null;
    if (delayMs !== null && !isStopped) timer = setTimeout(drainQueue, delayMs);
  }

  async function drainQueue(): Promise<void> {
    if (isStopped) return;
    clearTimeout(timer);
    isPassRequested = true;
    currentRun ??= Promise.resolve().then(runRequestedPasses);
    await currentRun;
  }

  return {
    drain: drainQueue,
    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
