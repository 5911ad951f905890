import { useRef, useState } from 'react';

/** Returns `task` guarded so that a call made while it runs, as in a double tap, is ignored. */
export function useExclusiveTask<Args extends unknown[], Result>(
  task: (...args: Args) => Promise<Result> | Result,
) {
  const [isRunning, setIsRunning] = useState(false);
  // State alone would admit a second call that arrives before the next render.
  const isRunningRef = useRef(false);

  function updateIsRunning(value: boolean) {
    isRunningRef.current = value;
    setIsRunning(value);
  }

  /** Resolves to `null` for an ignored call. */
  async function runTask(...args: Args): Promise<Result | null> {
    if (isRunningRef.current) return null;

    updateIsRunning(true);
    const startTask = async () => task(...args);
    return startTask().finally(() => updateIsRunning(false));
  }

  return { runTask, isRunning };
}
