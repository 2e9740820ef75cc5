/**
 * Returns a function that runs `task` one call at a time. Calls that arrive before a run starts
 * share that run, so each returned promise settles with a run that started after the call.
 */
export function createSerialRunner(task: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  function startRun(): Promise<void> {
    isRunQueued = false;
    return task();
  }

  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(startRun, startRun);
    }
    return lastRun;
  };
}
