/** Resolves with `null` when `promise` has not settled within `timeoutMs`. */
export function withTimeout<Value>(promise: Promise<Value>, timeoutMs: number): Promise<Value | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export type RunShared = <Value>(key: string, task: () => Promise<Value>) => Promise<Value>;

/** Returns a function that joins a running task with the same key instead of starting another. */
export function createSharedRunner(): RunShared {
  const runningTasks = new Map<string, Promise<unknown>>();
  return <Value>(key: string, task: () => Promise<Value>) => {
    const running = runningTasks.get(key) ?? task().finally(() => runningTasks.delete(key));
    runningTasks.set(key, running);
    return running as Promise<Value>;
  };
}

export type RunInOrder = (task: () => Promise<void>) => Promise<void>;

/** Returns a function that starts each task after the previous one has settled. */
export function createSerialRunner(): RunInOrder {
  let lastTask = Promise.resolve();
  return (task) => {
    lastTask = lastTask.then(task, task);
    return lastTask;
  };
}
