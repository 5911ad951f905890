import { useRef, useState } from 'react';

/** Returns `task` guarded so that a call made while it runs, as in a double tap, is ignored. */
export function useExclusiveTask<Args extends unknown[]>(task: (...args: Args) => unknown) {
  const [isRunning, setIsRunning] = useState(false);
  // State alone would admit a second call that arrives before the next render.
  const isRunningRef = useRef(false);

  function updateIsRunning(value: boolean) {
    isRunningRef.current = value;
    setIsRunning(value);
  }

  async function runTask(...args: Args) {
    if (isRunningRef.current) return;

    updateIsRunning(true);
    await Promise.resolve(task(...args)).finally(() => updateIsRunning(false));
  }

  return { runTask, isRunning };
}
