const DEFAULT_DELAY_MS = 3000;

export type Switches = ReturnType<typeof parseSwitches>;

/** Returns the preview's switches, given the query string of its URL. */
export function parseSwitches(queryString: string) {
  const parameters = new URLSearchParams(queryString);
  const parseFlag = (name: string) => parameters.get(name) === '1';

  function parseCount(name: string) {
    const value = parameters.get(name);
    if (value === null) return null;
    if (!/^\d+$/.test(value)) {
      throw new Error(`${name} must be a non-negative integer, received "${value}"`);
    }
    return Number(value);
  }

  return {
    /** A furnished home is added to the boards, unless it is already there. */
    hasSampleBoard: parseFlag('sampleBoard'),
    /** A benchmark board with this many elements over its plan is added once, and opened. */
    elementCount: parseCount('elementCount'),
    /** This many benchmark boards are added once, and the Boards list opens instead. */
    boardCount: parseCount('boardCount'),
    /** Benchmark boards have drawn furniture, partly rotated and locked, in place of photos. */
    hasFurniture: parseFlag('furniture'),
    /** Library and camera access are refused until the user opens Settings. */
    isPermissionDenied: parameters.get('permission') === 'denied',
    /** Image files stored before this launch cannot be found. */
    areImagesMissing: parseFlag('missingImages'),
    /** No image file can be stored. */
    isStorageFull: parseFlag('storageFull'),
    /** The locale's ISO 4217 code, which a browser does not report. */
    localeCurrency: parameters.get('localeCurrency')?.toUpperCase() ?? null,
    /** How many auto-save writes fail. */
    writeFailureCount: parseCount('writeFailureCount') ?? 0,
    /** `openRepository` or a `Repository` method, whose first `failureCount` calls reject. */
    failingMethod: parameters.get('failingMethod'),
    failureCount: parseCount('failureCount') ?? Infinity,
    /** `openRepository` or a `Repository` method, whose calls start after `delayMs`. */
    slowMethod: parameters.get('slowMethod'),
    delayMs: parseCount('delayMs') ?? DEFAULT_DELAY_MS,
  };
}
