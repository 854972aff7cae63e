const BATCH_SIZE = 30;

// Long enough to collect the images of one render, and to drop those that only scrolled past.
const BATCH_DELAY_MS = 30;

/** Resolves with null, without calling `download`, when `signal` is aborted before its batch starts. */
export type EnqueueDownload = (
  download: () => Promise<Uint8Array | null>,
  signal?: AbortSignal,
) => Promise<Uint8Array | null>;

interface Job {
  signal: AbortSignal | undefined;
  run: () => Promise<void>;
  cancel: () => void;
}

/** Starts the downloads of a batch in the same tick, so that they share one signing request. */
export function createDownloadQueue(): EnqueueDownload {
  let jobs: Job[] = [];
  let isRunning = false;

  async function runBatches(): Promise<void> {
    isRunning = true;
    while (jobs.length > 0) {
      await new Promise((resolve) => setTimeout(resolve, BATCH_DELAY_MS));
      jobs.filter((job) => job.signal?.aborted).forEach((job) => job.cancel());
      jobs = jobs.filter((job) => !job.signal?.aborted);
      await Promise.all(jobs.splice(0, BATCH_SIZE).map((job) => job.run()));
    }
    isRunning = false;
  }

  return (download, signal) =>
    new Promise((resolve, reject) => {
      jobs.push({
        signal,
        run: () => download().then(resolve, reject),
        cancel: () => resolve(null),
      });
      if (!isRunning) void runBatches();
    });
}
