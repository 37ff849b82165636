export interface Timing {
  /** For JSON requests. File uploads have no timeout. */
  requestTimeoutMs: number;
  /** Between health checks while the API is not answering. */
  healthCheckIntervalMs: number;
  /** Before each retry of a failed upload. The length is the number of retries. */
  retryDelaysMs: number[];
  /** Between attempts that consume no retry. */
  queueIntervalMs: number;
  cacheSaveDelayMs: number;
}

export const DEFAULT_TIMING: Timing = {
  requestTimeoutMs: 8000,
  healthCheckIntervalMs: 5000,
  retryDelaysMs: [2000, 8000, 30_000],
  queueIntervalMs: 30_000,
  cacheSaveDelayMs: 1000,
};
