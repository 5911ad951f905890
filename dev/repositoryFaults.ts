import { delay } from 'es-toolkit';

import type { Repository } from '@/services/database/types';

import type { Switches } from './switches';

type OpenRepository = () => Promise<Repository>;

/** Returns `openRepository` with the failures and delays that `switches` ask for. */
export function injectRepositoryFaults(
  openRepository: OpenRepository,
  switches: Switches,
): OpenRepository {
  const remainingFailureCounts = new Map([
    ['applyPatch', switches.writeFailureCount],
    [switches.failingMethod, switches.failureCount],
  ]);

  async function callMethod<Result>(methodName: string, call: () => Promise<Result>) {
    if (methodName === switches.slowMethod) await delay(switches.delayMs);
    const remainingCount = remainingFailureCounts.get(methodName) ?? 0;
    if (remainingCount === 0) return call();
    remainingFailureCounts.set(methodName, remainingCount - 1);
    throw new Error(`${methodName} failed because of a URL switch`);
  }

  return async () =>
    new Proxy(await callMethod('openRepository', openRepository), {
      get(repository, methodName) {
        const method: unknown = Reflect.get(repository, methodName);
        if (typeof method !== 'function') return method;
        return (...args: unknown[]) =>
          callMethod(String(methodName), () => method.apply(repository, args));
      },
    });
}
