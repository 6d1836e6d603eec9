type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Each task starts after the previous one settles. */
export function createSerialQueue(): EnqueueTask {
  let previousTask: Promise<unknown> = Promise.resolve();
  return task => {
    const result = previousTask.then(task);
    previousTask = result.catch(() => undefined);
    return result;
  };
}
