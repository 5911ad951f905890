import type { LoadedBoard } from '@/services/database/types';

import { createFakeServices, type FakeServices } from './fakeServices';
import { createMemoryRepository, type MemoryRepository } from './memoryRepository';

export interface StorageOptions {
  /** Stored before the app starts. */
  boards?: readonly LoadedBoard[];
  /** Pass the repository of an earlier render to simulate a relaunch. */
  repository?: MemoryRepository;
  services?: Partial<FakeServices>;
}

/** Returns fake services whose in-memory repository holds `boards`. */
export async function seedStorage({
  boards = [],
  repository = createMemoryRepository(),
  services,
}: StorageOptions) {
  for (const { board, document } of boards) await repository.createBoard(board, document);
  return {
    repository,
    services: createFakeServices({ openRepository: async () => repository, ...services }),
  };
}
