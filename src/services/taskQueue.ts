import { limitAsync } from 'es-toolkit';

/** Returns a function that runs the tasks given to it one at a time, first in, first out. */
export function createTaskQueue() {
  return limitAsync(<Result>(task: () => Promise<Result>) => task(), 1);
}
