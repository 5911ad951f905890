import type { Repository } from '@/services/database/types';
import { refreshBoardsAtom } from '@/store/boards';
import { createAppStore } from '@/store/services';
import { startAppAtom } from '@/store/startup';

import { createFakeServices, type FakeServices } from './fakeServices';

/** Returns the store as it is after a launch on `repository`, with the boards listed. */
export async function startStore(repository: Repository, overrides: Partial<FakeServices> = {}) {
  const services = createFakeServices({ openRepository: async () => repository, ...overrides });
  const store = createAppStore(services);
  await store.set(startAppAtom);
  await store.set(refreshBoardsAtom);
  return store;
}
