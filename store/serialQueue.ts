export type Enqueue = <Result>(job: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs jobs one at a time, in call order. A failed job does not affect later ones. */
export function createSerialQueue(): Enqueue {
  let lastJob: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = lastJob.then(job);
    lastJob = result.catch(() => undefined);
    return result;
  };
}

/** Resolves after pending rendering and input have had a chance to run. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
