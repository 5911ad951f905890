import { useAtomValue, useSetAtom, useStore } from 'jotai';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import {
  enqueueCountAtom,
  failedFlushCountAtom,
  flushSaveQueueAtom,
  saveStatusAtom,
} from '@/store/saveQueue';

const SAVE_DEBOUNCE_MS = 500;
/** Retry n waits n steps, unless a new edit starts a write sooner. */
const RETRY_BACKOFF_STEP_MS = 1000;

/** Decides when the save queue is flushed. Mount it once, above the screens. */
export function useAutoSave(): void {
  const store = useStore();
  const flushSaveQueue = useSetAtom(flushSaveQueueAtom);
  const isRetrying = useAtomValue(saveStatusAtom) === 'retrying';
  const failedFlushCount = useAtomValue(failedFlushCountAtom);
  // Without `maxWait`, continuous editing would postpone the write indefinitely.
  const scheduleFlush = useDebouncedCallback(flushSaveQueue, SAVE_DEBOUNCE_MS, {
    maxWait: SAVE_DEBOUNCE_MS,
  });

  // A subscription instead of `useAtomValue`, so that an edit does not render the caller.
  useEffect(() => store.sub(enqueueCountAtom, scheduleFlush), [store, scheduleFlush]);

  useEffect(() => {
    if (!isRetrying) return;
    const timeoutId = setTimeout(flushSaveQueue, failedFlushCount * RETRY_BACKOFF_STEP_MS);
    return () => clearTimeout(timeoutId);
  }, [isRetrying, failedFlushCount, flushSaveQueue]);

  // Every state flushes. After `inactive` or `background`, timers stop and the process may be
  // killed; `active` resumes the writes that failed in between. A recreated Android activity is
  // active before this mounts, so mounting flushes too.
  useEffect(() => {
    void flushSaveQueue();
    const subscription = AppState.addEventListener('change', () => void flushSaveQueue());
    return () => subscription.remove();
  }, [flushSaveQueue]);
}
